import { expect, test } from '../support/fixtures';
import { getCodeInput, getWrongCode, NEW_PHONE, requestCode } from '../support/signIn';

test('sign-in and role choice', async ({ openApp, server, t, capture }) => {
  const app = await openApp();
  const { page } = app;
  await expect(page.getByRole('radio', { name: t('auth.channels.whatsapp') })).toBeVisible();
  await capture(app, 'auth-sign-in');

  await requestCode(page, t, '051 2345678');
  await expect(page.getByText(t('common.validation.phoneLandline'))).toBeVisible();
  await capture(app, 'auth-sign-in-landline');

  await requestCode(page, t);
  await getCodeInput(page, t).fill('482');
  await capture(app, 'auth-code');

  await getCodeInput(page, t).fill(await server.getSignInCode(NEW_PHONE));
  await expect(page.getByRole('heading', { name: t('auth.role.title') })).toBeVisible();
  await capture(app, 'auth-role');

  await page.getByRole('button', { name: t('common.continue') }).click();
  await expect(page.getByText(t('auth.role.nameRequired'))).toBeVisible();
  await capture(app, 'auth-role-errors');
});

test('wrong codes', async ({ openApp, server, t, capture }) => {
  const app = await openApp();
  const codeInput = getCodeInput(app.page, t);
  await requestCode(app.page, t);
  await expect(codeInput).toBeVisible();
  const wrongCode = getWrongCode(await server.getSignInCode(NEW_PHONE));

  for (const name of ['auth-code-wrong', 'auth-code-last-attempt', 'auth-code-locked']) {
    await codeInput.fill(wrongCode);
    await expect(codeInput).toHaveValue('');
    await capture(app, name);
  }
});

test('failed send', async ({ openApp, t, capture }) => {
  const app = await openApp({ clockOffsetMs: 0 });
  const error = { code: 'CODE_SEND_FAILED', message: 'gateway refused', retryAfterS: 60 };
  await app.page.route('**/auth/codes', (route) => route.fulfill({ status: 502, json: { error } }));
  await requestCode(app.page, t);
  await expect(app.page.getByText(t('auth.code.sendFailedTitle'))).toBeVisible();
  await capture(app, 'auth-code-send-failed');

  await app.page.clock.fastForward(61_000);
  await expect(app.page.getByRole('button', { name: t('auth.channels.sms') })).toBeVisible();
  await capture(app, 'auth-code-resend');
});
