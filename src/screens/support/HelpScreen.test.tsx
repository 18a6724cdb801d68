import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import {
  buildCaptainState,
  buildConfig,
  buildReport,
  buildState,
  buildUser,
} from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

it.each([
  { input: 'Call 15', expected: '15' },
  { input: /Call helpline/, expected: buildConfig().helplinePhone },
])('dials $expected from $input', async ({ input, expected }) => {
  const { links } = await renderApp({ tab: 'Help' });

  await pressButton(input);

  expect(links.dialPhone).toHaveBeenCalledWith(expected);
});

it('opens WhatsApp with a draft', async () => {
  const { links } = await renderApp({ tab: 'Help' });

  await pressButton(/Message us/);

  expect(links.openBrowser).toHaveBeenCalledWith(
    'https://wa.me/923800000901?text=Assalam%20o%20alaikum%2C%20I%20need%20help%20with%20Saheli.',
  );
});

it('offers the number to copy when the phone cannot call', async () => {
  const { links } = await renderApp({ tab: 'Help' });
  jest.mocked(links.dialPhone).mockRejectedValue(new Error('no dialer'));

  await pressButton(/Call helpline/);
  expect(await screen.findByText(/0380 0000900/)).toBeOnTheScreen();
  await pressButton('Copy number');

  expect(links.copyText).toHaveBeenCalledWith('+923800000900');
});

it('answers a captain with the figures of the server', async () => {
  fakeApi.on('get', '/config', buildConfig({ commissionPercent: 12 }));
  await renderApp({ state: buildCaptainState(), tab: 'Help' });

  await pressButton('How much commission do I pay?');

  expect(screen.getByText(/12% of the fare/)).toBeOnTheScreen();
});

it('points to the report that has an unread reply', async () => {
  const items = [
    buildReport({ id: 'report-2', reference: 'R-1049' }),
    buildReport({ hasUnreadReply: true }),
  ];
  fakeApi.on('get', '/reports', { items });

  await renderApp({ state: buildState({ unreadReportCount: 1 }), tab: 'Help' });

  expect(await screen.findByText('R-1048 · Lost item')).toBeOnTheScreen();
  expect(screen.getByText('New reply')).toBeOnTheScreen();
});

it('shows questions but no reports while signed out', async () => {
  await renderApp({ state: null });

  await pressButton('More help');

  expect(screen.getByRole('button', { name: 'I did not get my code' })).toBeOnTheScreen();
  expect(screen.queryByText('My reports')).not.toBeOnTheScreen();
});

it('offers no report before role choice', async () => {
  const state = buildState({ user: buildUser({ name: '', activeRole: undefined }) });

  await renderApp({ state, route: ['HelpCenter'] });

  expect(screen.getByText('Call helpline')).toBeOnTheScreen();
  expect(screen.queryByText('Report a problem')).not.toBeOnTheScreen();
});
