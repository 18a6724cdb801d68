import { fakeSocket, FakeWebSocket } from '../../test/fakeSocket';
import { SocketClient } from './SocketClient';

const PING = { lat: 33.7, lng: 73, heading: 0, ageMs: 0 };

async function connectClient() {
  const client = new SocketClient({
    url: 'ws://api.test/ws',
    token: 'token',
    onFrame: jest.fn(),
    onConnectionChange: jest.fn(),
    onUnauthenticated: jest.fn(),
  });
  client.connect();
  await jest.advanceTimersByTimeAsync(0);
  return client;
}

/** Closes the connection and returns the time until the next attempt, to the nearest 100 ms. */
async function measureReconnectDelayMs() {
  const connectionCount = fakeSocket.connections.length;
  const startedAtMs = Date.now();
  await fakeSocket.close();
  while (fakeSocket.connections.length === connectionCount) {
    await jest.advanceTimersByTimeAsync(100);
  }
  return Date.now() - startedAtMs;
}

beforeEach(() => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  fakeSocket.reset();
});

it('keeps one connection while heartbeats are answered', async () => {
  await connectClient();

  await jest.advanceTimersByTimeAsync(65_000);

  expect(fakeSocket.connections).toHaveLength(1);
  expect(fakeSocket.sentFrames.filter(({ type }) => type === 'heartbeat')).toHaveLength(3);
});

it('replaces a half-open connection', async () => {
  await connectClient();
  fakeSocket.isResponsive = false;

  await jest.advanceTimersByTimeAsync(31_000);

  expect(fakeSocket.connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('doubles the delay after each failed attempt, up to 30 s', async () => {
  fakeSocket.isResponsive = false;
  await connectClient();

  const delaysMs = [];
  for (let attempt = 0; attempt < 7; attempt++) {
    delaysMs.push(await measureReconnectDelayMs());
  }

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('resets the delay after a successful connection', async () => {
  await connectClient();
  await measureReconnectDelayMs();

  expect(await measureReconnectDelayMs()).toBe(1000);
});

it('shortens the delay by up to half as jitter', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  await connectClient();

  expect(await measureReconnectDelayMs()).toBe(500);
});

it('does not reconnect after the token is refused', async () => {
  await connectClient();

  await fakeSocket.close(4401);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(fakeSocket.connections).toHaveLength(1);
});

it('refuses a ping until the server has accepted the token', async () => {
  fakeSocket.isResponsive = false;
  const client = await connectClient();

  expect(client.sendEvent('ping', PING)).toBe(false);
});

it('detects a half-open connection from pings alone while timers are paused', async () => {
  const client = await connectClient();
  fakeSocket.isResponsive = false;
  jest.clearAllTimers();

  const results = [15_000, 15_000, 15_000].map((intervalMs) => {
    jest.advanceTimersByTime(intervalMs);
    return client.sendEvent('ping', PING);
  });

  expect(results).toEqual([true, true, false]);
});
