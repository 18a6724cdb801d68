import { api } from '../api/client';
import type { LocationFix, LocationListener } from '../services/adapters';
import { getServerState } from '../store/serverStateStore';
import { useTrackingStore } from '../store/trackingStore';
import { getServerNow } from '../utils/serverClock';
import { flushOutboxInBackground } from './outbox';
import { sendSocketPing } from './socket';

const MAX_ACCURACY_M = 100;
const FIX_LIFETIME_MS = 30_000;
/** Fixes come about every 5 s. The margins select every fix on a trip, and every third otherwise. */
const MIN_TRIP_PING_GAP_MS = 4000;
const MIN_ONLINE_PING_GAP_MS = 13_000;

/** Phones stamp a fix with their own clock or with satellite time, which the server's matches. */
function getFixAgeMs({ timestamp }: LocationFix): number {
  const ages = [Date.now(), getServerNow()].map((now) => Math.abs(now - timestamp));
  return Math.round(Math.min(...ages));
}

function isUsable(fix: LocationFix): boolean {
  return (fix.accuracyM ?? 0) <= MAX_ACCURACY_M && getFixAgeMs(fix) <= FIX_LIFETIME_MS;
}

function sendPing(fix: LocationFix) {
  const body = { lat: fix.lat, lng: fix.lng, heading: fix.heading ?? 0, ageMs: getFixAgeMs(fix) };
  if (!sendSocketPing(body)) {
    // The next fix replaces a lost ping, and her screen says so when none arrives.
    api.post('/captain/pings', { body }).catch(() => {});
  }
}

/** Returns a listener that stores each usable fix, and sends it when a ping is due. */
export function createPingSender(): LocationListener {
  let lastSentTimestamp = -Infinity;

  return (reportedFix) => {
    flushOutboxInBackground();
    if (!isUsable(reportedFix)) {
      return;
    }
    // A parked phone reports no heading, so the marker keeps the last one.
    const heading = reportedFix.heading ?? useTrackingStore.getState().fix?.heading ?? null;
    const fix = { ...reportedFix, heading };
    useTrackingStore.setState({ fix, fixValidUntilMs: getServerNow() + FIX_LIFETIME_MS });

    const minGapMs = getServerState()?.trip ? MIN_TRIP_PING_GAP_MS : MIN_ONLINE_PING_GAP_MS;
    if (Math.abs(fix.timestamp - lastSentTimestamp) >= minGapMs) {
      lastSentTimestamp = fix.timestamp;
      sendPing(fix);
    }
  };
}
