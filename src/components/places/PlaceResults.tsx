import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { usePlaceSearchQuery } from '../../api/places';
import type { Schemas } from '../../api/types';
import { useBookingDraftStore } from '../../store/bookingDraftStore';
import { ListCard } from '../Card';
import { EmptyState } from '../EmptyState';
import { QueryView } from '../QueryView';
import { CATEGORY_ICONS } from './placeIcons';
import { PlaceRow } from './PlaceRow';

type PlaceResultsProps = {
  searchText: string;
  onChoose: (place: Schemas['Place']) => void;
  onChooseOnMap: () => void;
};

export function PlaceResults({ searchText, onChoose, onChooseOnMap }: PlaceResultsProps) {
  const { t } = useTranslation();
  const pickup = useBookingDraftStore((draft) => draft.pickup);
  const query = usePlaceSearchQuery(searchText, pickup);

  return (
    <QueryView query={query}>
      {(places) =>
        places.length === 0 ? (
          <EmptyState
            icon={SearchX}
            title={t('places.search.noResultsTitle')}
            message={t('places.search.noResultsMessage')}
            action={{ label: t('places.search.chooseOnMap'), onPress: onChooseOnMap }}
          />
        ) : (
          <ListCard>
            {places.map((place) => (
              <PlaceRow
                key={`${place.name} ${place.lat} ${place.lng}`}
                place={place}
                icon={CATEGORY_ICONS[place.category]}
                onPress={() => onChoose(place)}
              />
            ))}
          </ListCard>
        )
      }
    </QueryView>
  );
}
