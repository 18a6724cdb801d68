import { focusManager, onlineManager } from '@tanstack/react-query';

import { buildApiError, fakeApi, handleFakeRequest } from '../../test/fakeApi';
import { buildMessage, buildReport, PICKUP } from '../../test/fixtures';
import { httpClient } from '../api/client';
import { clearUserData } from '../store/createStore';
import { useOutboxStore } from '../store/outboxStore';
import { enqueueOutboxItem, startOutbox } from './outbox';
import { createPingSender } from './pings';

const MESSAGES = '/trips/{id}/messages';
const SOS = '/trips/{id}/sos';

let stopOutbox: () => void;

const enqueueMessage = (body: string) => enqueueOutboxItem({ kind: 'message', tripId: 't', body });
const enqueueSos = () => enqueueOutboxItem({ kind: 'sos', tripId: 't', input: {} });
const acceptMessages = () => fakeApi.on('post', MESSAGES, ({ body }) => buildMessage(body));
const getSentBodies = () => fakeApi.getRequests('post', MESSAGES).map(({ body }) => body.body);
const getItems = () => useOutboxStore.getState().items;

beforeEach(() => {
  httpClient.defaults.adapter = handleFakeRequest;
  onlineManager.setOnline(true);
  fakeApi.reset();
  clearUserData();
  stopOutbox = startOutbox();
});

afterEach(() => {
  stopOutbox();
  focusManager.setFocused(undefined);
});

it('sends the items that were queued offline in order', async () => {
  acceptMessages();
  onlineManager.setOnline(false);
  ['first', 'second', 'third'].forEach(enqueueMessage);

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentBodies()).toEqual(['first', 'second', 'third']);
  expect(getItems()).toEqual([]);
});

it.each(['NETWORK', 'INTERNAL', 'UNAVAILABLE', 'RATE_LIMITED'] as const)(
  'retries with the same id after %s',
  async (code) => {
    fakeApi.fail('post', MESSAGES, code);
    const id = enqueueMessage('first');
    await jest.advanceTimersByTimeAsync(0);
    acceptMessages();

    await jest.advanceTimersByTimeAsync(1000);

    expect(fakeApi.getRequests('post', MESSAGES).map(({ body }) => body.id)).toEqual([id, id]);
    expect(getItems()).toEqual([]);
  },
);

it('retries on a location fix in the background, where the retry timer is paused', async () => {
  focusManager.setFocused(false);
  fakeApi.fail('post', MESSAGES, 'NETWORK');
  enqueueMessage('first');
  await jest.advanceTimersByTimeAsync(0);
  acceptMessages();
  fakeApi.on('post', '/captain/pings', undefined);

  createPingSender()({ ...PICKUP, heading: 0, accuracyM: 10, timestamp: Date.now() });
  await jest.advanceTimersByTimeAsync(0);

  expect(getItems()).toEqual([]);
});

it('holds later items while an earlier one is being retried', async () => {
  fakeApi.fail('post', MESSAGES, 'NETWORK');
  ['first', 'second'].forEach(enqueueMessage);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getSentBodies()).not.toContain('second');
});

it('keeps a refused item as not sent and continues with the next', async () => {
  fakeApi.fail('post', MESSAGES, 'TRIP_ENDED');
  fakeApi.on('post', '/reports', buildReport());
  enqueueMessage('first');
  enqueueOutboxItem({ kind: 'report', input: { category: 'fare', description: 'Too high' } });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getItems()).toMatchObject([{ body: 'first', errorCode: 'TRIP_ENDED' }]);
  expect(getSentBodies()).toEqual(['first']);
});

it('sends an SOS alert while an earlier item is in flight', async () => {
  fakeApi.on('post', MESSAGES, () => new Promise(() => {}));
  fakeApi.on('post', SOS, buildReport({ id: 'sos-report' }));
  enqueueMessage('first');

  enqueueSos();
  await jest.advanceTimersByTimeAsync(0);

  expect(useOutboxStore.getState().sosReportIds).toEqual({ t: 'sos-report' });
});

it('retries an SOS alert within 5 s however long it has failed', async () => {
  fakeApi.fail('post', SOS, 'UNAVAILABLE');
  enqueueSos();
  await jest.advanceTimersByTimeAsync(600_000);
  fakeApi.on('post', SOS, buildReport());

  await jest.advanceTimersByTimeAsync(5000);

  expect(getItems()).toEqual([]);
});

it('retries an SOS alert that timed out without waiting for a timer', async () => {
  fakeApi.on('post', SOS, () => {
    fakeApi.on('post', SOS, buildReport());
    jest.setSystemTime(Date.now() + 15_000);
    throw buildApiError('TIMEOUT');
  });

  enqueueSos();
  await jest.advanceTimersByTimeAsync(0);

  expect(getItems()).toEqual([]);
});

it('keeps an item pending when the outbox stops during its request', async () => {
  acceptMessages();
  enqueueMessage('first');

  stopOutbox();
  await jest.advanceTimersByTimeAsync(0);

  expect(getItems().map(({ errorCode }) => errorCode)).toEqual([undefined]);
});
