import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useSavedPlacesQuery, type SavedPlace } from '../../api/savedPlaces';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { radius, sizes, spacing } from '../../themes';
import { Chip } from '../Chip';
import { Skeleton } from '../Skeleton';
import { SAVED_PLACE_ICONS } from './placeIcons';

const SUGGESTED_KINDS = ['home', 'work'] as const;

/** Her saved places, followed by shortcuts that add the missing ones. */
export function SavedPlaceChips({ onChoose }: { onChoose: (place: SavedPlace) => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: places, isLoading } = useSavedPlacesQuery();
  // While the list is unknown, a kind may be saved already.
  const missingKinds = SUGGESTED_KINDS.filter((kind) =>
    places?.every((place) => place.kind !== kind),
  );

  if (isLoading) {
    return <Skeleton height={sizes.touchTarget} borderRadius={radius.chip} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {places?.map((place) => (
        <Chip
          key={place.id}
          icon={SAVED_PLACE_ICONS[place.kind]}
          label={place.label}
          onPress={() => onChoose(place)}
        />
      ))}
      {[...missingKinds, 'other' as const].map((kind) => (
        <Chip
          key={kind}
          icon={kind === 'other' ? Plus : SAVED_PLACE_ICONS[kind]}
          label={t(`places.saved.addKind.${kind}`)}
          onPress={() => navigation.navigate('PlaceSearch', { target: kind })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.screen },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
