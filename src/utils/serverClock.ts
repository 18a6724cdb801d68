let serverOffsetMs = 0;

/** Sets how far the server's clock is ahead of the phone's. `serverClockStore` is the only caller. */
export function setServerClockOffset(offsetMs: number) {
  serverOffsetMs = offsetMs;
}

export function convertToServerTime(phoneTimeMs: number): number {
  return phoneTimeMs + serverOffsetMs;
}

/** Returns the server's time in milliseconds since the epoch, whatever the phone's clock says. */
export function getServerNow(): number {
  return convertToServerTime(Date.now());
}
