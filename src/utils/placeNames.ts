import type { Schemas } from '../api/types';
import type { Coordinates } from '../services/mapAdapter';
import { i18n } from '../translations';

type PlaceNames = Pick<Schemas['Place'], 'name' | 'nameUr' | 'address' | 'addressUr'>;

export type NamedPoint = Coordinates & PlaceNames;

/** A point within this distance of a place is that place; a farther one is near it. */
const SAME_PLACE_RADIUS_M = 100;

/** Returns the name in the current language, or the English one if there is no Urdu one. */
export function localizeName(english = '', urdu = ''): string {
  return (i18n.language === 'ur' && urdu) || english;
}

export function getPlaceName({ name, nameUr }: PlaceNames): string {
  return localizeName(name, nameUr);
}

export function getPlaceAddress({ address, addressUr }: PlaceNames): string {
  return localizeName(address, addressUr);
}

/** Returns the name with its area but without its city, such as "NUST, H-12". */
export function getPlaceLabel(place: PlaceNames): string {
  const name = getPlaceName(place);
  const [area = '', city] = getPlaceAddress(place).split(/[,،]\s*/);
  return city && !name.includes(area) ? i18n.t('places.nameAndArea', { name, area }) : name;
}

/** Names a point after the result of reverse geocoding, which is absent far from any place. */
export function namePointAfter(nearestPlace: Schemas['Place'] | undefined): PlaceNames {
  if (!nearestPlace) {
    return { name: i18n.t('places.pinnedLocation'), address: '' };
  }
  const { name, nameUr, address, addressUr, approximate, distanceM = Infinity } = nearestPlace;
  if (!approximate && distanceM <= SAME_PLACE_RADIUS_M) {
    return { name, nameUr, address, addressUr };
  }
  return {
    name: i18n.t('places.near', { name, lng: 'en' }),
    nameUr: i18n.t('places.near', { name: nameUr ?? name, lng: 'ur' }),
    address,
    addressUr,
  };
}
