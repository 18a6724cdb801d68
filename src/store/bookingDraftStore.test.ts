import {
  applyGpsFix,
  resetBookingDraft,
  setOfferedFare,
  setPickup,
  useBookingDraftStore,
} from './bookingDraftStore';

const POSITION = { lat: 33.7112, lng: 73.0403 };

beforeEach(resetBookingDraft);

it('does not let a late GPS fix replace a pickup that she chose', () => {
  const pickup = { lat: 33.72, lng: 73.05, address: 'F-7 Markaz' };
  setPickup(pickup);

  applyGpsFix(POSITION);

  expect(useBookingDraftStore.getState().pickup).toEqual(pickup);
});

it('keeps the pickup and the offered fare through GPS noise', () => {
  applyGpsFix(POSITION);
  setOfferedFare(500);

  applyGpsFix({ ...POSITION, lat: POSITION.lat + 0.0001 });

  expect(useBookingDraftStore.getState()).toMatchObject({ pickup: POSITION, offeredFare: 500 });
});
