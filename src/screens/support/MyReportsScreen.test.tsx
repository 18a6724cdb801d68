import { act, screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { buildReport } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { enqueueOutboxItem } from '../../realtime/outbox';

it('invites a first report when there is none', async () => {
  fakeApi.on('get', '/reports', { items: [] });

  await renderApp({ route: ['MyReports'] });

  expect(await screen.findByRole('heading', { name: 'No reports' })).toBeOnTheScreen();
});

it('lists an SOS alert with its unread reply', async () => {
  const alert = buildReport({
    source: 'sos',
    category: 'safety',
    description: '',
    hasUnreadReply: true,
  });
  fakeApi.on('get', '/reports', { items: [alert] });

  await renderApp({ route: ['MyReports'] });

  expect(await screen.findByRole('button', { name: /SOS alert/ })).toHaveTextContent(/New reply/);
});

it('lists a report that is waiting in the outbox', async () => {
  const { network } = await renderApp({ route: ['MyReports'] });

  act(() => {
    network.setConnected(false);
    enqueueOutboxItem({
      kind: 'report',
      input: { category: 'app', description: 'The map is blank' },
    });
  });

  expect(screen.getByText('The map is blank')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});
