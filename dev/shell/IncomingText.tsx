import { useEffect, useState } from 'react';

import { apiUrl } from '../apiUrl';
import { subscribeToSuccessfulRequests } from '../device/network';

const DISPLAY_DURATION_MS = 30_000;

async function fetchSignInCode(phone: string): Promise<string> {
  const response = await fetch(`${apiUrl}/dev/sms?${new URLSearchParams({ phone })}`);
  const { code } = await response.json();
  return code;
}

/** Shows the sign-in code as a text message, from the request for it until it has been used. */
export function IncomingText() {
  const [code, setCode] = useState<string | null>(null);

  useEffect(
    () =>
      subscribeToSuccessfulRequests((url, body) => {
        if (url.endsWith('/auth/codes')) {
          void fetchSignInCode(JSON.parse(String(body)).phone).then(setCode);
        } else if (url.endsWith('/auth/sessions')) {
          setCode(null);
        }
      }),
    [],
  );

  useEffect(() => {
    const timer = setTimeout(() => setCode(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [code]);

  if (!code) {
    return null;
  }
  return (
    <div className="preview-text" role="status" aria-label="Incoming text">
      <strong>Messages · Saheli</strong>
      Your Saheli code is {code}
    </div>
  );
}
