import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useSavedPlacesQuery } from '../../api/savedPlaces';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { SAVED_PLACE_ICONS } from '../../components/places/placeIcons';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function SavedPlacesScreen({ navigation }: ScreenProps<'SavedPlaces'>) {
  const { t } = useTranslation();
  const query = useSavedPlacesQuery();
  const addAction = {
    label: t('places.saved.addKind.other'),
    onPress: () => navigation.navigate('PlaceSearch', { target: 'other' }),
  };

  return (
    <Screen
      title={t('places.saved.title')}
      onRefresh={query.refetch}
      footer={Boolean(query.data?.length) && <Button icon={Plus} {...addAction} />}
    >
      <QueryView query={query}>
        {(places) =>
          places.length === 0 ? (
            <EmptyState
              icon={Heart}
              title={t('places.saved.emptyTitle')}
              message={t('places.saved.emptyMessage')}
              action={addAction}
            />
          ) : (
            <ListCard>
              {places.map((place) => (
                <ListRow
                  key={place.id}
                  icon={SAVED_PLACE_ICONS[place.kind]}
                  tone="success"
                  title={place.label}
                  subtitle={place.address}
                  onPress={() => navigation.navigate('SavedPlaceForm', { place, isNew: false })}
                />
              ))}
            </ListCard>
          )
        }
      </QueryView>
    </Screen>
  );
}
