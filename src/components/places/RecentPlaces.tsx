import Clock from 'lucide-react-native/icons/clock';

import type { NamedPoint } from '../../utils/placeNames';
import { ListCard } from '../Card';
import { PlaceRow } from './PlaceRow';

type RecentPlacesProps = { places: NamedPoint[]; onChoose: (place: NamedPoint) => void };

export function RecentPlaces({ places, onChoose }: RecentPlacesProps) {
  if (places.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {places.map((place) => (
        <PlaceRow key={place.name} place={place} icon={Clock} onPress={() => onChoose(place)} />
      ))}
    </ListCard>
  );
}
