import type { LucideIcon } from 'lucide-react-native';

import { useConfig } from '../../api/config';
import { useBookingDraftStore } from '../../store/bookingDraftStore';
import { formatDistance } from '../../utils/format';
import { getDistanceM } from '../../utils/geo';
import { getPlaceAddress, getPlaceName, type NamedPoint } from '../../utils/placeNames';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

type PlaceRowProps = { place: NamedPoint; icon: LucideIcon; onPress: () => void };

/** A place with the length of the route from the pickup, if there is one. */
export function PlaceRow({ place, icon, onPress }: PlaceRowProps) {
  const pickup = useBookingDraftStore((draft) => draft.pickup);
  const detourFactor = useConfig()?.detourFactor ?? 1;

  return (
    <ListRow
      icon={icon}
      title={getPlaceName(place)}
      subtitle={getPlaceAddress(place)}
      onPress={onPress}
      trailing={
        pickup && (
          <Text variant="secondary" color="textSecondary">
            {formatDistance(getDistanceM(pickup, place) * detourFactor)}
          </Text>
        )
      }
    />
  );
}
