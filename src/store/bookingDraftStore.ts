import type { Location, Schemas } from '../api/types';
import type { Coordinates } from '../services/mapAdapter';
import { getDistanceM } from '../utils/geo';
import { createUserStore } from './createStore';

/** One end of a ride. A GPS fix or a dragged pin has no address until it is reverse geocoded. */
export type Stop = Coordinates & { address?: string };

type BookingDraft = {
  pickup?: Stop;
  dropoff?: Stop;
  /** True until she chooses a pickup herself. */
  followsGps: boolean;
  vehicleType: Schemas['VehicleType'];
  /** Absent while she offers the estimate. */
  offeredFare?: number;
  pickupNote: string;
  /** True while the draft is a copy of an earlier ride. */
  isRebooking?: boolean;
};

/** A smaller movement is GPS noise. */
const MIN_GPS_MOVEMENT_M = 25;

export const useBookingDraftStore = createUserStore<BookingDraft>({
  followsGps: true,
  vehicleType: 'car',
  pickupNote: '',
});

/** Applies a change that alters the estimate, and so withdraws the offered fare. */
function changeRide(changes: Partial<BookingDraft>) {
  useBookingDraftStore.setState({ ...changes, offeredFare: undefined });
}

export function setPickup(pickup: Stop) {
  changeRide({ pickup, followsGps: false });
}

export function setDropoff(dropoff: Stop) {
  changeRide({ dropoff });
}

export function setVehicleType(vehicleType: Schemas['VehicleType']) {
  changeRide({ vehicleType });
}

export function swapStops() {
  const { pickup, dropoff } = useBookingDraftStore.getState();
  changeRide({ pickup: dropoff, dropoff: pickup, followsGps: false });
}

export function setOfferedFare(offeredFare: number) {
  useBookingDraftStore.setState({ offeredFare });
}

export function setPickupNote(pickupNote: string) {
  useBookingDraftStore.setState({ pickupNote });
}

/** Makes the next GPS fix the pickup again. */
export function followGps() {
  useBookingDraftStore.setState({ followsGps: true });
}

/** Moves the pickup to a GPS fix, unless she has chosen the pickup herself. */
export function applyGpsFix({ lat, lng }: Coordinates) {
  const { pickup, followsGps } = useBookingDraftStore.getState();
  if (followsGps && (!pickup || getDistanceM(pickup, { lat, lng }) >= MIN_GPS_MOVEMENT_M)) {
    changeRide({ pickup: { lat, lng } });
  }
}

export function resetBookingDraft() {
  useBookingDraftStore.setState(useBookingDraftStore.getInitialState(), true);
}

type EarlierRide = {
  pickup: Location;
  dropoff: Location;
  vehicleType: Schemas['VehicleType'];
  pickupNote?: string;
};

/** Fills the draft from an earlier ride, for the fare preview to show. */
export function rebookRoute({ pickup, dropoff, vehicleType, pickupNote = '' }: EarlierRide) {
  changeRide({ pickup, dropoff, vehicleType, pickupNote, followsGps: false, isRebooking: true });
}

/** Keeps the pickup and the note of an earlier ride out of her next booking. */
export function discardRebooking() {
  if (useBookingDraftStore.getState().isRebooking) {
    resetBookingDraft();
  }
}
