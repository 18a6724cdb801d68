const SUGGESTED_RAISE_PERCENT = 10;
const FARE_UNIT = 10;

/** Returns the next offer to suggest: 10% more, rounded up to Rs 10, and at most `maximumFare`. */
export function getRaisedFare(request: { offeredFare: number; maximumFare: number }): number {
  const raisedFare = (request.offeredFare * (100 + SUGGESTED_RAISE_PERCENT)) / 100;
  return Math.min(Math.ceil(raisedFare / FARE_UNIT) * FARE_UNIT, request.maximumFare);
}
