import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import { buildReviewerState } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import {
  buildReviewCase,
  buildReviewReport,
  buildSosReport,
  OTHER_REVIEWER,
} from '../../../test/reviewFixtures';
import { fillField, pressButton, pressRadio } from '../../../test/userActions';
import type { Schemas } from '../../api/types';

let reports: Schemas['ReviewReport'][];

beforeEach(() => {
  reports = [buildReviewReport()];
  fakeApi.on('get', '/review/reports', ({ query }) => {
    const open = reports.filter(({ report }) => report.status === 'open');
    return {
      items: reports.filter(({ report }) => report.status === query.status),
      counts: {
        open: open.length,
        inReview: reports.length - open.length,
        urgent: open.filter(({ report }) => report.source === 'sos').length,
      },
    };
  });
});

async function renderQueue() {
  const adapters = await renderApp({ state: buildReviewerState() });
  await screen.findByText(/R-1048/);
  return adapters;
}

function getLastQuery() {
  return fakeApi.getRequests('get', '/review/reports').at(-1)?.query;
}

it('shows a new SOS as urgent with her position, and announces it', async () => {
  const { device } = await renderQueue();

  reports.unshift(buildSosReport());
  await fakeSocket.emit('review.updated', {});
  await fakeSocket.emit('notification', { kind: 'sos', reportId: 'sos-1' });

  expect(await screen.findByText('SOS from Ayesha')).toBeOnTheScreen();
  expect(screen.getByText('On a trip with Sana Malik, near F-8 Markaz')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Open' })).toHaveTextContent('Open2');
  expect(device.playHaptic).toHaveBeenCalledWith('warning');
});

it('calls the author of an SOS from its card', async () => {
  reports.unshift(buildSosReport());
  fakeApi.on('post', '/review/reports/{id}/calls', { phone: '+923001234567' });
  const { links } = await renderQueue();

  await pressButton('Call her: Ayesha Khan');

  await waitFor(() => expect(links.dialPhone).toHaveBeenCalledWith('+923001234567'));
});

it('opens an SOS after taking it from its card', async () => {
  reports.unshift(buildSosReport());
  fakeApi.on('get', '/review/reports/{id}', buildReviewCase({ summary: buildSosReport() }));
  fakeApi.on('post', '/review/reports/{id}/take', () => void reports.shift());
  await renderQueue();

  await pressButton('Take report');

  expect(await screen.findByText('Report R-1051')).toBeOnTheScreen();
});

it('says that another reviewer took an SOS first', async () => {
  reports.unshift(buildSosReport());
  fakeApi.fail('post', '/review/reports/{id}/take', 'REPORT_ALREADY_TAKEN');
  await renderQueue();

  await pressButton('Take report');

  expect(await screen.findByText('Another reviewer has taken this report.')).toBeOnTheScreen();
});

it('names the reviewer who has a report', async () => {
  reports.push(
    buildReviewReport({ id: 'other', status: 'in_review' }, { assignee: OTHER_REVIEWER }),
  );
  await renderQueue();

  await pressRadio(/In review/);

  expect(await screen.findByText('Hina Raza has this report')).toBeOnTheScreen();
});

it('points to a waiting SOS from a list that hides it', async () => {
  reports.unshift(buildSosReport());
  await renderQueue();
  await pressRadio('Closed');
  await screen.findByText('No closed reports');

  await pressButton('Show');

  expect(await screen.findByText('SOS from Ayesha')).toBeOnTheScreen();
});

it('filters by category', async () => {
  await renderQueue();

  await pressButton('Filter by category');
  await pressRadio('Fare problem');

  await waitFor(() => expect(getLastQuery()).toEqual({ status: 'open', category: 'fare' }));
});

it('searches every status, and says what can be searched when nothing matches', async () => {
  await renderQueue();

  await fillField('Search reports', ' abc 482 ');

  expect(await screen.findByText(/a mobile number or a number plate/)).toBeOnTheScreen();
  expect(getLastQuery()).toEqual({ query: 'abc 482' });
});

it('shows the reason of a safety cancellation', async () => {
  reports = [buildReviewReport({ source: 'safety_cancellation', cancelReason: 'man_present' })];

  await renderQueue();

  expect(screen.getByText(/with Sana Malik: “A man was present”/)).toBeOnTheScreen();
});
