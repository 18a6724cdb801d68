import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useTranslation } from 'react-i18next';

import { useSavedPlacesQuery } from '../../api/savedPlaces';
import { clearRecentPlaces, useRecentPlacesStore } from '../../store/recentPlacesStore';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';
import { SAVED_PLACE_ICONS } from './placeIcons';
import { PlaceRow } from './PlaceRow';
import { RecentPlaces } from './RecentPlaces';
import type { PlacePicker } from './usePlacePicker';

type PlaceShortcutsProps = { picker: PlacePicker; onChooseOnMap: () => void };

/** What the search screen offers before she types. */
export function PlaceShortcuts({ picker, onChooseOnMap }: PlaceShortcutsProps) {
  const { t } = useTranslation();
  const { data: savedPlaces = [] } = useSavedPlacesQuery();
  const recentPlaces = useRecentPlacesStore((recent) => recent.places);

  return (
    <>
      <ListCard>
        <ListRow
          icon={MapPinned}
          tone="success"
          title={t('places.search.chooseOnMap')}
          subtitle={t('places.search.chooseOnMapHint')}
          onPress={onChooseOnMap}
        />
      </ListCard>
      {picker.isForRide && savedPlaces.length > 0 && (
        <>
          <SectionLabel label={t('places.saved.title')} />
          <ListCard>
            {savedPlaces.map((place) => (
              <PlaceRow
                key={place.id}
                place={{ ...place, name: place.label }}
                icon={SAVED_PLACE_ICONS[place.kind]}
                onPress={() => picker.chooseLocation(place)}
              />
            ))}
          </ListCard>
        </>
      )}
      {recentPlaces.length > 0 && (
        <>
          <SectionLabel label={t('places.recent.title')} />
          <RecentPlaces places={recentPlaces} onChoose={picker.choosePlace} />
          <Button
            variant="mutedText"
            label={t('places.recent.clear')}
            onPress={clearRecentPlaces}
          />
        </>
      )}
    </>
  );
}
