import { useState } from 'react';

import { apiUrl } from '../apiUrl';
import { DEVICE_STORAGE_KEY } from '../device/deviceState';
import { SESSION_TOKEN_KEY, TEST_LOGINS } from '../testLogins';

const ACCOUNTS = [
  { label: 'Passenger', phone: TEST_LOGINS.passenger },
  { label: 'Captain', phone: TEST_LOGINS.captain },
  { label: 'Second captain', phone: TEST_LOGINS.secondCaptain },
  { label: 'Captain, low balance', phone: TEST_LOGINS.lowBalanceCaptain },
  { label: 'Pending captain', phone: TEST_LOGINS.pendingCaptain },
  { label: 'Rejected captain', phone: TEST_LOGINS.rejectedCaptain },
  { label: 'Reviewer', phone: TEST_LOGINS.reviewer },
];

function clearAppData() {
  Object.keys(window.sessionStorage)
    .filter((key) => key !== DEVICE_STORAGE_KEY)
    .forEach((key) => window.sessionStorage.removeItem(key));
}

function reinstallApp() {
  clearAppData();
  window.location.reload();
}

async function signIn(phone: string) {
  const response = await fetch(`${apiUrl}/dev/sessions`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ phone }),
  });
  if (!response.ok) {
    throw new Error(`status ${response.status}`);
  }
  const { token } = await response.json();
  clearAppData();
  window.sessionStorage.setItem(SESSION_TOKEN_KEY, token);
  window.location.reload();
}

export function TestLogins() {
  const [error, setError] = useState<Error | null>(null);

  return (
    <section>
      <h2>Test logins</h2>
      {ACCOUNTS.map(({ label, phone }) => (
        <button key={phone} onClick={() => signIn(phone).catch(setError)}>
          {label} <small>{phone.replace('+92380', '0380 ')}</small>
        </button>
      ))}
      <button onClick={reinstallApp}>Fresh install</button>
      {error && (
        <p role="alert">
          POST {apiUrl}/dev/sessions failed ({error.message}). The server may still be compiling.
        </p>
      )}
    </section>
  );
}
