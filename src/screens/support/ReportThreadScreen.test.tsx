import { act, screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import { buildReport, buildTimestamp } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';
import type { Schemas } from '../../api/types';

const SUPPORT_REPLY = {
  id: 'reply-1',
  fromSupport: true,
  body: 'Sana has your wallet.',
  createdAt: '2026-03-02T05:31:00Z',
};

let thread: Schemas['ReportThread'];

beforeEach(() => {
  thread = { report: buildReport(), replies: [], canReply: true };
  fakeApi.on('get', '/reports/{id}', () => thread);
  fakeApi.on('post', '/reports/{id}/read', () => {
    thread.report.hasUnreadReply = false;
  });
  fakeApi.on('post', '/reports/{id}/replies', ({ body }) => {
    thread.replies.push({ ...body, fromSupport: false, createdAt: buildTimestamp() });
    thread.report.status = 'open';
    return thread;
  });
});

async function renderThread() {
  const adapters = await renderApp({ route: ['ReportThread', { reportId: 'report-1' }] });
  await screen.findByText('Report R-1048');
  return adapters;
}

function getComposer() {
  return screen.getByLabelText('Write a reply');
}

function receiveSupportReply() {
  thread.replies.push(SUPPORT_REPLY);
  thread.report.hasUnreadReply = true;
  return fakeSocket.emit('report.updated', { reportId: 'report-1' });
}

it('shows a reply from support as it arrives and marks it read', async () => {
  await renderThread();

  await receiveSupportReply();

  expect(await screen.findByText('Sana has your wallet.')).toBeOnTheScreen();
  await waitFor(() => expect(fakeApi.getRequests('post', '/reports/{id}/read')).toHaveLength(1));
});

it('opens from the notification of a reply', async () => {
  const { notifications } = await renderApp();

  await act(async () => notifications.emitTap({ kind: 'report_reply', reportId: 'report-1' }));

  expect(await screen.findByText('Report R-1048')).toBeOnTheScreen();
});

it('reopens a closed report with her reply', async () => {
  thread.report.status = 'closed';
  await renderThread();
  expect(screen.getByText(/reply within 7 days to reopen it/)).toBeOnTheScreen();

  await fillField('Write a reply', 'It has not arrived');
  await pressButton('Send');

  expect(await screen.findByText('It has not arrived')).toBeOnTheScreen();
  expect(screen.queryByText(/reply within 7 days/)).not.toBeOnTheScreen();
  expect(getComposer()).toHaveDisplayValue('');
});

it('retries a reply whose response was lost with the same id', async () => {
  fakeApi.fail('post', '/reports/{id}/replies', 'NETWORK');
  await renderThread();
  await fillField('Write a reply', 'Thank you');
  await pressButton('Send');
  await screen.findByRole('alert');

  await pressButton('Send');

  await waitFor(() => expect(fakeApi.getRequests('post', '/reports/{id}/replies')).toHaveLength(2));
  const [first, second] = fakeApi.getRequests('post', '/reports/{id}/replies');
  expect(second.body).toEqual(first.body);
});

it('moves her unsent reply to a new report once 7 days have passed', async () => {
  await renderThread();
  await fillField('Write a reply', 'It has not arrived');
  thread.canReply = false;
  await fakeSocket.emit('report.updated', { reportId: 'report-1' });

  await pressButton('New report');

  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('It has not arrived');
});

it('puts the reference in the WhatsApp draft', async () => {
  const { links } = await renderThread();

  await pressButton(/on WhatsApp/);

  expect(links.openBrowser).toHaveBeenCalledWith(expect.stringContaining('R-1048'));
});
