import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import {
  buildMessage,
  buildReviewerState,
  buildTimestamp,
  buildTrip,
  PICKUP,
} from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import {
  buildReviewCase,
  buildReviewReport,
  buildSosReport,
  OTHER_REVIEWER,
  REVIEWER,
} from '../../../test/reviewFixtures';
import { fillField, pressButton, pressCheckbox, pressRadio } from '../../../test/userActions';
import type { Schemas } from '../../api/types';

let reviewCase: Schemas['ReviewCase'];

beforeEach(() => {
  reviewCase = buildReviewCase();
  fakeApi.on('get', '/review/reports/{id}', () => reviewCase);
  fakeApi.on('post', '/review/reports/{id}/take', () => assignReport(REVIEWER));
});

function assignReport(assignee: Schemas['UserSummary']) {
  reviewCase.summary = buildReviewReport({ status: 'in_review' }, { assignee });
}

function updateCaptain(changes: Partial<Schemas['ReviewParty']>) {
  reviewCase.parties = reviewCase.parties.map((party) =>
    party.role === 'captain' ? { ...party, ...changes } : party,
  );
}

async function renderCase(section = 'Report') {
  const adapters = await renderApp({
    state: buildReviewerState(),
    route: ['ReviewCase', { reportId: 'report-1' }],
  });
  await pressRadio(section);
  return adapters;
}

/** Presses a dialog's button, which is rendered after the buttons that have the same text. */
async function pressLastButton(name: string) {
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
}

describe('report', () => {
  it('closes a report with a reply after taking it', async () => {
    fakeApi.on('post', '/review/reports/{id}/replies', ({ body }) => {
      reviewCase.replies = [{ ...body, fromSupport: true, createdAt: buildTimestamp() }];
      reviewCase.summary.report.status = body.close ? 'closed' : 'in_review';
    });
    await renderCase();

    await pressButton('Take report');
    await fillField('Reply to her', 'Sana has your wallet.');
    await pressCheckbox(/Close the report/);
    await pressButton('Send');

    expect(await screen.findByText(/This report is closed/)).toBeOnTheScreen();
    expect(screen.getByText('Sana has your wallet.')).toBeOnTheScreen();
  });

  it('keeps a failed reply and retries it with the same id', async () => {
    assignReport(REVIEWER);
    fakeApi.fail('post', '/review/reports/{id}/replies', 'NETWORK');
    await renderCase();
    await fillField('Reply to her', 'We are on it.');

    await pressButton('Send');
    await screen.findByRole('button', { name: 'Send', disabled: false });
    await pressButton('Send');

    const [first, second] = fakeApi.getRequests('post', '/review/reports/{id}/replies');
    expect(first?.body.body).toBe('We are on it.');
    expect(second).toEqual(first);
  });

  it('takes a report back only after a confirmation, with her draft intact', async () => {
    assignReport(REVIEWER);
    await renderCase();
    await fillField('Reply to her', 'We are on it.');
    assignReport(OTHER_REVIEWER);
    await fakeSocket.emit('review.updated', {});

    await pressButton('Take over');
    expect(fakeApi.getRequests('post', '/review/reports/{id}/take')).toEqual([]);
    await pressButton('Yes, take over');

    expect(await screen.findByLabelText('Reply to her')).toHaveDisplayValue('We are on it.');
    expect(fakeApi.getRequests('post', '/review/reports/{id}/take')[0]?.body.takeOver).toBe(true);
  });

  it('opens the position of an SOS in the maps app', async () => {
    reviewCase.summary = buildSosReport();
    const { links } = await renderCase();

    await pressButton('Open in Maps');

    expect(links.openNavigation).toHaveBeenCalledWith({ lat: PICKUP.lat, lng: PICKUP.lng });
  });

  it('explains a conflict of interest', async () => {
    fakeApi.fail('get', '/review/reports/{id}', 'REVIEW_CONFLICT_OF_INTEREST');

    await renderApp({ state: buildReviewerState(), route: ['ReviewCase', { reportId: 'own' }] });

    expect(await screen.findByText(/another reviewer must handle it/)).toBeOnTheScreen();
  });
});

describe('trip', () => {
  it('requests the audited chat once, and only when she opens it', async () => {
    fakeApi.on('get', '/review/reports/{id}/messages', { items: [buildMessage()] });
    await renderCase('Trip');
    expect(fakeApi.getRequests('get', '/review/reports/{id}/messages')).toHaveLength(0);

    await pressButton(/Read the trip chat/);
    await screen.findByText('I am 3 minutes away.');
    await fakeSocket.emit('review.updated', {});

    expect(fakeApi.getRequests('get', '/review/reports/{id}/messages')).toHaveLength(1);
  });

  it('ends an active trip only with a reason', async () => {
    fakeApi.on('post', '/review/reports/{id}/end-trip', () => {
      const endedAt = buildTimestamp();
      reviewCase.trip = buildTrip({ status: 'cancelled', cancelledBy: 'reviewer', endedAt });
    });
    await renderCase('Trip');
    await pressButton(/End this trip/);
    await pressButton('End trip');
    expect(await screen.findByText('Write the reason.')).toBeOnTheScreen();

    await fillField('Reason', 'Her phone is off');
    await pressButton('End trip');

    expect(await screen.findByText('Ended by Saheli support')).toBeOnTheScreen();
    expect(screen.queryByText('End this trip')).not.toBeOnTheScreen();
  });

  it('says that a report has no trip', async () => {
    reviewCase.trip = undefined;

    await renderCase('Trip');

    expect(screen.getByText('This report is not about a trip.')).toBeOnTheScreen();
  });
});

describe('people', () => {
  it('suspends a party, and then offers to reinstate her', async () => {
    fakeApi.on('post', '/review/users/{id}/suspend', ({ body }) =>
      updateCaptain({ suspensionReason: body.reason }),
    );
    await renderCase('People');

    await pressButton('Suspend Sana Malik');
    await fillField('Reason', 'Unsafe driving');
    await pressLastButton('Suspend account');

    expect(await screen.findByRole('button', { name: 'Reinstate Sana Malik' })).toBeOnTheScreen();
    expect(fakeApi.getRequests('post', '/review/users/{id}/suspend')).toMatchObject([
      { path: { id: 'captain-1' }, body: { reason: 'Unsafe driving', reportId: 'report-1' } },
    ]);
  });

  it('keeps the reason when the server refuses a reinstatement', async () => {
    updateCaptain({ suspensionReason: '' });
    fakeApi.fail('post', '/review/users/{id}/reinstate', 'REVIEW_CONFLICT_OF_INTEREST');
    await renderCase('People');

    await pressButton('Reinstate Sana Malik');
    await fillField('Reason', 'A mistake');
    await pressLastButton('Reinstate account');

    expect(await screen.findByText(/another reviewer must handle it/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('A mistake');
  });

  it('retries a deduction with the same id after a lost response', async () => {
    const path = '/review/users/{id}/wallet-adjustments';
    fakeApi.fail('post', path, 'NETWORK');
    await renderCase('People');
    await pressButton('Adjust wallet');
    await pressRadio('Deduct');
    await fillField('Amount', 'Rs 1,000');
    await fillField('Reason', 'Credited twice');
    await pressButton('Save adjustment');
    await screen.findByRole('button', { name: 'Save adjustment', disabled: false });
    fakeApi.on('post', path, ({ body }) => ({
      ...body,
      type: 'adjustment' as const,
      status: 'success' as const,
      createdAt: buildTimestamp(),
    }));

    await pressButton('Save adjustment');

    await waitFor(() => expect(screen.queryByText('Save adjustment')).not.toBeOnTheScreen());
    const [first, second] = fakeApi.getRequests('post', path);
    expect(first?.body.amount).toBe(-1000);
    expect(second).toEqual(first);
  });

  it.each(['0', '25,001'])('refuses an adjustment of %s', async (input) => {
    await renderCase('People');
    await pressButton('Adjust wallet');

    await fillField('Amount', input);
    await pressButton('Save adjustment');

    expect(await screen.findByText('Enter an amount from Rs 1 to Rs 25,000.')).toBeOnTheScreen();
  });

  it('opens an earlier report about a party', async () => {
    updateCaptain({ earlierReports: [buildReviewReport({ id: 'earlier', reference: 'R-1002' })] });
    await renderCase('People');

    await pressButton(/About her · R-1002/);

    await waitFor(() =>
      expect(fakeApi.getRequests('get', '/review/reports/{id}').at(-1)?.path.id).toBe('earlier'),
    );
  });
});

it('shows the latest audit entries, and the rest on request', async () => {
  reviewCase.auditEntries = Array.from({ length: 6 }, (_, index) => ({
    id: `entry-${index}`,
    action: 'call_user',
    reviewerName: REVIEWER.name,
    subjectName: 'Sana Malik',
    note: '',
    createdAt: buildTimestamp(),
  }));
  await renderCase('Audit');
  expect(screen.getAllByText('Called Sana Malik')).toHaveLength(5);

  await pressButton('Show all 6');

  expect(screen.getAllByText('Called Sana Malik')).toHaveLength(6);
});
