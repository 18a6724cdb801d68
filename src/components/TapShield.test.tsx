import { screen } from '@testing-library/react-native';

import { stubBookingApi } from '../../test/booking';
import { advanceTime } from '../../test/clock';
import { fakeApi } from '../../test/fakeApi';
import { fakeSocket } from '../../test/fakeSocket';
import { buildOffer, buildRequest, buildState } from '../../test/fixtures';
import { renderApp } from '../../test/renderApp';
import { renderPassengerTrip } from '../../test/tripScenarios';
import { pressButton } from '../../test/userActions';

function countShields() {
  return screen.queryAllByTestId('tapShield', { includeHiddenElements: true }).length;
}

function advancePastBlock() {
  return advanceTime(400);
}

beforeEach(stubBookingApi);

it('blocks taps for a moment after a screen opens', async () => {
  await renderApp();
  await advancePastBlock();

  await pressButton('Where to?');

  expect(countShields()).toBe(1);
  await advancePastBlock();
  expect(countShields()).toBe(0);
});

it('covers a modal that has just opened, as well as the root', async () => {
  await renderPassengerTrip();
  await advancePastBlock();

  await pressButton('SOS');

  expect(countShields()).toBe(2);
});

it('blocks taps after a modal closes', async () => {
  await renderPassengerTrip();
  await pressButton('SOS');
  await advancePastBlock();

  await pressButton('Close');

  expect(countShields()).toBe(1);
});

it('blocks taps when an arriving offer moves the list', async () => {
  await renderApp({ state: buildState({ request: buildRequest() }) });
  await advancePastBlock();

  await fakeSocket.emit('offer.sent', buildOffer());

  expect(countShields()).toBe(1);
});

it('blocks taps after a quick reply', async () => {
  fakeApi.on('get', '/trips/{id}/messages', { items: [] });
  fakeApi.fail('post', '/trips/{id}/messages', 'NETWORK');
  await renderPassengerTrip();
  await pressButton('Chat');
  await advancePastBlock();

  await pressButton('I am here');

  expect(countShields()).toBe(1);
});
