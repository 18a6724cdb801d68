import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getCodeInput, getWrongCode, NEW_PHONE, requestCode } from './support/signIn';

test('acceptance check 1: a new number with a valid code reaches role choice', async ({
  openApp,
  server,
  t,
}) => {
  const { page } = await openApp();
  await requestCode(page, t);
  await expect(getCodeInput(page, t)).toBeFocused();

  await page.keyboard.type(await server.getSignInCode(NEW_PHONE));

  await expect(page.getByRole('heading', { name: 'Welcome to Saheli' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Passenger' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Captain/ })).toBeVisible();
});

test('acceptance check 2: three wrong codes lock entry for 10 minutes', async ({
  openApp,
  server,
  t,
}) => {
  const app = await openApp();
  const codeInput = getCodeInput(app.page, t);
  const lockMessage = app.page.getByText('Code entry is locked for 10 minutes.');
  await requestCode(app.page, t);
  await expect(codeInput).toBeVisible();
  const wrongCode = getWrongCode(await server.getSignInCode(NEW_PHONE));

  for (let attempt = 1; attempt <= 3; attempt++) {
    await codeInput.fill(wrongCode);
    await expect(codeInput).toHaveValue('');
  }

  await expect(lockMessage).toBeVisible();
  await expect(codeInput).not.toBeEditable();
  await app.restart();
  await expect(lockMessage).toBeVisible();
});

test('the language chosen before sign-in is right-to-left and survives a restart', async ({
  openApp,
}) => {
  const app = await openApp();
  const sendButton = app.page.getByRole('button', { name: 'کوڈ بھیجیں' });

  await pressButton(app.page, 'Switch to Urdu');
  await expect(sendButton).toHaveCSS('direction', 'rtl');
  await app.restart();

  await expect(sendButton).toHaveCSS('direction', 'rtl');
});
