import { buildCaptainState, buildTrip, PICKUP } from '../../test/fixtures';
import type { LocationFix } from '../services/adapters';
import { clearUserData } from '../store/createStore';
import { syncServerClock } from '../store/serverClockStore';
import { setServerState } from '../store/serverStateStore';
import { createPingSender } from './pings';
import { sendSocketPing } from './socket';

jest.mock('./socket', () => ({ sendSocketPing: jest.fn(() => true) }));

const HOUR_MS = 3_600_000;

function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return { ...PICKUP, heading: 90, accuracyM: 10, timestamp: Date.now(), ...overrides };
}

function reportFixesForOneMinute() {
  const reportFix = createPingSender();
  for (let index = 0; index < 12; index++) {
    reportFix(buildFix());
    jest.advanceTimersByTime(5000);
  }
}

beforeEach(() => {
  clearUserData();
});

it('pings every 15 s while online', () => {
  setServerState(buildCaptainState({ online: true }));

  reportFixesForOneMinute();

  expect(sendSocketPing).toHaveBeenCalledTimes(4);
});

it('pings every 5 s during a trip', () => {
  setServerState(buildCaptainState({ online: true }, { trip: buildTrip() }));

  reportFixesForOneMinute();

  expect(sendSocketPing).toHaveBeenCalledTimes(12);
});

it('drops a fix that is less accurate than 100 m', () => {
  createPingSender()(buildFix({ accuracyM: 101 }));

  expect(sendSocketPing).not.toHaveBeenCalled();
});

it('drops a cached fix from minutes ago', () => {
  createPingSender()(buildFix({ timestamp: Date.now() - 120_000 }));

  expect(sendSocketPing).not.toHaveBeenCalled();
});

it('reports the true age of a satellite-stamped fix when the phone clock is 2 hours fast', () => {
  const serverNowMs = Date.now() - 2 * HOUR_MS;
  syncServerClock(new Date(serverNowMs).toISOString(), Date.now());

  createPingSender()(buildFix({ timestamp: serverNowMs - 1500 }));

  expect(sendSocketPing).toHaveBeenCalledWith(expect.objectContaining({ ageMs: 1500 }));
});
