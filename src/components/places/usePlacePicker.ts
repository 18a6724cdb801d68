import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Location } from '../../api/types';
import { navigationRef } from '../../navigation/navigationRef';
import type { PlacePickerParams, RootParamList } from '../../navigation/routes';
import { setDropoff, setPickup, useBookingDraftStore } from '../../store/bookingDraftStore';
import { addRecentPlace } from '../../store/recentPlacesStore';
import { getPlaceLabel, type NamedPoint } from '../../utils/placeNames';

export type PlacePicker = ReturnType<typeof usePlacePicker>;

type Route = {
  [Name in keyof RootParamList]: { name: Name; params?: RootParamList[Name] };
}[keyof RootParamList];

/** A booking asks for the pickup if GPS has not provided one. */
function getNextBookingRoute(): Route {
  return useBookingDraftStore.getState().pickup
    ? { name: 'FarePreview' }
    : { name: 'PlaceSearch', params: { target: 'pickup', startsBooking: true } };
}

function replacePickerRoutes(target: PlacePickerParams['target'], nextRoute: Route | undefined) {
  const state = navigationRef.getRootState();
  if (!state) {
    return;
  }
  // A double tap must not leave two copies of the next screen.
  const keptRoutes = state.routes.filter(
    ({ name, params }) =>
      name !== nextRoute?.name && !(params && 'target' in params && params.target === target),
  );
  const routes = nextRoute ? [...keptRoutes, { ...nextRoute, key: randomUUID() }] : keptRoutes;
  Keyboard.dismiss();
  navigationRef.resetRoot({ ...state, routes, index: routes.length - 1 });
}

/** Applies a chosen place to its target, and replaces the picker's screens with the next one. */
export function usePlacePicker({ target, startsBooking }: PlacePickerParams) {
  const { t } = useTranslation();
  const isForRide = target === 'pickup' || target === 'dropoff';

  function chooseLocation({ lat, lng, address }: Location) {
    if (isForRide) {
      (target === 'pickup' ? setPickup : setDropoff)({ lat, lng, address });
      replacePickerRoutes(target, startsBooking ? getNextBookingRoute() : undefined);
      return;
    }
    const label = target === 'other' ? '' : t(`places.saved.kinds.${target}`);
    const place = { id: randomUUID(), kind: target, label, lat, lng, address };
    replacePickerRoutes(target, { name: 'SavedPlaceForm', params: { place, isNew: true } });
  }

  function choosePlace(place: NamedPoint) {
    if (target === 'dropoff') {
      addRecentPlace(place);
    }
    chooseLocation({ ...place, address: getPlaceLabel(place) });
  }

  return { isForRide, chooseLocation, choosePlace };
}
