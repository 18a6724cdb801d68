import type { CaptainPosition, Trip } from '../src/api/types';
import { isTripEnded } from '../src/utils/tripStatus';
import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
import { fakeApi } from './fakeApi';
import { fakeSocket } from './fakeSocket';
import { buildCaptainState, buildState, buildTimestamp, buildTrip, PICKUP } from './fixtures';
import { renderApp } from './renderApp';

/** 1.1 km north of the pickup, which the route model turns into 3 minutes. */
export function buildPosition(overrides: Partial<CaptainPosition> = {}): CaptainPosition {
  const { lat, lng } = PICKUP;
  return {
    tripId: 'trip-1',
    lat: lat + 0.0099,
    lng,
    heading: 180,
    recordedAt: buildTimestamp(),
    ...overrides,
  };
}

export function renderPassengerTrip(overrides: Partial<Trip> = {}, adapters?: FakeAdapters) {
  return renderApp({ state: buildState({ trip: buildTrip(overrides) }), adapters });
}

/** Also makes the fake API apply her stage changes. */
export function renderCaptainTrip(overrides: Partial<Trip> = {}, adapters = createFakeAdapters()) {
  fakeApi.on('post', '/trips/{id}/stage', ({ body }) => changeServerTrip(body));
  const state = buildCaptainState({ online: true }, { trip: buildTrip(overrides) });
  return renderApp({ state, adapters });
}

/** Changes the trip on the fake server without an event, and returns it. */
export function changeServerTrip(changes: Partial<Trip>): Trip {
  const trip = { ...buildTrip(), ...(fakeApi.state.trip ?? fakeApi.state.lastTrip), ...changes };
  if (!isTripEnded(trip.status)) {
    fakeApi.updateState({ trip });
    return trip;
  }
  const lastTrip = { endedAt: buildTimestamp(), ...trip };
  fakeApi.updateState({ trip: undefined, lastTrip });
  return lastTrip;
}

/** Changes the trip on the fake server and announces it, as the other party's action does. */
export async function emitTripChange(changes: Partial<Trip>) {
  const { id, status } = changeServerTrip(changes);
  await fakeSocket.emit('trip.stage', { tripId: id, status });
}
