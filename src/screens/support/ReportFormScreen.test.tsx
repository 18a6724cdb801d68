import { act, screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { buildReport, buildTrip } from '../../../test/fixtures';
import { renderApp, restartApp } from '../../../test/renderApp';
import { fillField, pressButton, pressRadio } from '../../../test/userActions';
import { navigationRef } from '../../navigation/navigationRef';
import { saveReportDraft } from '../../store/reportDraftStore';

const DESCRIPTION = 'I left a brown wallet 👛';

beforeEach(() => {
  const trip = buildTrip({ status: 'completed' });
  fakeApi.on('get', '/trips', { items: [trip] });
  fakeApi.on('get', '/trips/{id}', trip);
  fakeApi.on('post', '/reports', ({ body }) => buildReport(body));
});

function renderForm() {
  return renderApp({ route: ['ReportForm'] });
}

async function fillForm(description = DESCRIPTION) {
  await pressRadio('Lost item');
  await fillField('What happened?', description);
}

function submitForm() {
  return pressButton('Send report');
}

function reopenForm() {
  return act(async () => navigationRef.navigate('ReportForm'));
}

it('sends the report with the chosen trip and shows its reference', async () => {
  await renderForm();
  await fillForm();
  await pressButton(/Not about a trip/);
  await pressRadio(/Sana Malik/);

  await submitForm();

  expect(await screen.findByText('R-1048')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/reports').map(({ body }) => body)).toEqual([
    { id: expect.any(String), category: 'lost_item', tripId: 'trip-1', description: DESCRIPTION },
  ]);
});

it('lets her remove the trip that the form was opened for', async () => {
  await renderApp({ route: ['ReportForm', { tripId: 'trip-1' }] });
  await fillForm();
  await pressButton(/F-8 Markaz to NUST/);
  await pressRadio('Not about a trip');

  await submitForm();

  await screen.findByText('R-1048');
  expect(fakeApi.getRequests('post', '/reports')[0].body).not.toHaveProperty('tripId');
});

it('requires a category and a description', async () => {
  await renderForm();

  await submitForm();

  expect(await screen.findByText('Choose what the problem is about.')).toBeOnTheScreen();
  expect(screen.getByText('Tell us what happened.')).toBeOnTheScreen();
});

it('refuses a description over 2,000 code points and keeps it', async () => {
  await renderForm();
  await fillForm('🌸'.repeat(2001));

  await submitForm();

  expect(await screen.findByText(/This is too long/)).toBeOnTheScreen();
  expect(screen.getByText('2001/2000')).toBeOnTheScreen();
});

it('offers the police number for a safety problem', async () => {
  await renderForm();

  await pressRadio('Safety');

  expect(screen.getByRole('button', { name: 'Call 15' })).toBeOnTheScreen();
});

it('restores the draft after a restart', async () => {
  const adapters = await renderForm();
  await fillForm();

  await restartApp(adapters);
  await reopenForm();

  expect(screen.getByRole('radio', { name: 'Lost item' })).toBeChecked();
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(DESCRIPTION);
});

it('starts empty after a report was sent', async () => {
  await renderForm();
  await fillForm();
  await submitForm();
  await screen.findByText('R-1048');

  await reopenForm();

  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('');
});

it('queues the report while offline and confirms it once online', async () => {
  const { network } = await renderForm();
  act(() => network.setConnected(false));
  await fillForm();

  await submitForm();
  expect(await screen.findByRole('heading', { name: 'Your report is saved' })).toBeOnTheScreen();
  act(() => network.setConnected(true));

  expect(await screen.findByText('R-1048')).toBeOnTheScreen();
});

it('returns a refused report to the form with its text', async () => {
  fakeApi.fail('post', '/reports', 'TRIP_NOT_FOUND');
  await renderForm();
  await fillForm();
  await submitForm();

  await pressButton('Edit and send again');

  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(DESCRIPTION);
});

it('keeps a typed draft below a prefilled description', async () => {
  saveReportDraft({ description: DESCRIPTION });

  await renderApp({ route: ['ReportForm', { description: 'My top-up failed.' }] });

  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(
    `My top-up failed.\n\n${DESCRIPTION}`,
    { normalizer: (text) => text },
  );
});
