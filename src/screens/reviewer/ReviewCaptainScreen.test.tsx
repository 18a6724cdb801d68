import { screen, userEvent } from '@testing-library/react-native';

import { buildApplication } from '../../../test/applicationFixtures';
import { fakeApi } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import { buildCaptainSummary, buildReviewerState } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressRadio } from '../../../test/userActions';
import type { Schemas } from '../../api/types';

const SUBMITTED_AT = '2027-01-06T05:00:00.123Z';

const SUMMARY: Schemas['ReviewCaptain'] = {
  captain: buildCaptainSummary(),
  status: 'pending',
  isFlagged: false,
  submittedAt: SUBMITTED_AT,
};

function setQueues(queues: Partial<Record<Schemas['CaptainQueue'], Schemas['ReviewCaptain'][]>>) {
  fakeApi.on('get', '/review/captains', ({ query }) => ({
    items: queues[query.queue as Schemas['CaptainQueue']] ?? [],
    counts: { pending: queues.pending?.length ?? 0, flagged: queues.flagged?.length ?? 0 },
  }));
}

function setApplication(overrides: Partial<Schemas['Application']>, suspensionReason?: string) {
  const application = buildApplication({ submittedAt: SUBMITTED_AT, ...overrides });
  const review = { summary: SUMMARY, application, suspensionReason, auditEntries: [] };
  fakeApi.on('get', '/review/captains/{id}', review);
}

function openQueue() {
  return renderApp({ state: buildReviewerState(), tab: 'Captains' });
}

async function openApplication(overrides: Partial<Schemas['Application']> = {}) {
  setQueues({ pending: [SUMMARY] });
  setApplication(overrides);
  await openQueue();
  await pressButton(/Sana Malik/);
  await screen.findByRole('button', { name: 'Enlarge the selfie' });
}

async function submitReason(reason: string, confirmLabel: string) {
  await fillField('Reason', reason);
  await userEvent.press(screen.getByLabelText(confirmLabel));
}

it('adds a new application to the queue as it arrives', async () => {
  setQueues({});
  await openQueue();
  await screen.findByText('No applications waiting');
  setQueues({ pending: [SUMMARY] });

  await fakeSocket.emit('review.updated', {});

  expect(await screen.findByText('Sana Malik')).toBeOnTheScreen();
});

it('lists a flagged captain with her 14-day rating', async () => {
  setQueues({
    flagged: [{ ...SUMMARY, status: 'approved', isFlagged: true, recentRatingAvg: 3.25 }],
  });
  await openQueue();

  await pressRadio('Flagged · 1');

  expect(await screen.findByText('3.25 in 14 days')).toBeOnTheScreen();
});

it.each([
  { input: '3520212345677', expected: 1 },
  { input: '3520212345678', expected: 0 },
])('shows $expected odd-digit warning for CNIC $input', async ({ input, expected }) => {
  await openApplication({ cnic: input });

  expect(screen.queryAllByText('This CNIC ends in an odd digit')).toHaveLength(expected);
});

it('approves the version on the screen, whatever happens in the queue', async () => {
  fakeApi.on('post', '/review/captains/{id}/approve', undefined);
  await openApplication();
  setApplication({ submittedAt: '2027-01-06T06:00:00Z' });
  await fakeSocket.emit('review.updated', {});

  await pressButton('Approve');
  await pressButton('Approve captain');

  expect(await screen.findByText('Sana Malik is approved.')).toBeOnTheScreen();
  const [request] = fakeApi.getRequests('post', '/review/captains/{id}/approve');
  expect(request?.body).toEqual({ submittedAt: SUBMITTED_AT });
});

it('rejects with a reason and returns to the queue', async () => {
  fakeApi.on('post', '/review/captains/{id}/reject', () => setQueues({}));
  await openApplication();

  await pressButton('Reject');
  await submitReason('The selfie is dark.', 'Reject application');

  expect(await screen.findByText('No applications waiting')).toBeOnTheScreen();
  const [request] = fakeApi.getRequests('post', '/review/captains/{id}/reject');
  expect(request?.body).toEqual({ submittedAt: SUBMITTED_AT, reason: 'The selfie is dark.' });
});

it('shows the new version when the application has changed', async () => {
  fakeApi.fail('post', '/review/captains/{id}/approve', 'APPLICATION_CHANGED');
  await openApplication();
  setApplication({ cnic: '6110176543212' });

  await pressButton('Approve');
  await pressButton('Approve captain');

  expect(await screen.findByText('61101-7654321-2')).toBeOnTheScreen();
  expect(screen.getByText(/This application has changed/)).toBeOnTheScreen();
});

it('shows the suspension after suspending a captain', async () => {
  fakeApi.on('post', '/review/users/{id}/suspend', ({ body }) =>
    setApplication({ status: 'suspended' }, body.reason),
  );
  await openApplication({ status: 'approved' });

  await pressButton('Suspend Sana Malik');
  await submitReason('Unsafe driving', 'Suspend account');

  expect(await screen.findByRole('button', { name: 'Reinstate Sana Malik' })).toBeOnTheScreen();
});
