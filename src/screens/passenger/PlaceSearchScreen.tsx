import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { useStopAddress } from '../../components/booking/useStopAddress';
import { HelpButton } from '../../components/help/HelpButton';
import { IconButton } from '../../components/IconButton';
import { PlaceResults } from '../../components/places/PlaceResults';
import { PlaceShortcuts } from '../../components/places/PlaceShortcuts';
import { usePlacePicker } from '../../components/places/usePlacePicker';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/routes';
import { useBookingDraftStore } from '../../store/bookingDraftStore';
import { spacing } from '../../themes';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 100;

export function PlaceSearchScreen({ navigation, route: { params } }: ScreenProps<'PlaceSearch'>) {
  const { t } = useTranslation();
  const picker = usePlacePicker(params);
  const origin = useBookingDraftStore(({ pickup }) =>
    params.target === 'dropoff' ? pickup : undefined,
  );
  const { address } = useStopAddress(origin);
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);

  function openMap(approximatePlace?: Schemas['Place']) {
    navigation.navigate('MapPin', { ...params, approximatePlace });
  }

  const clearButton = (
    <IconButton
      icon={X}
      variant="plain"
      label={t('places.search.clear')}
      onPress={() => setText('')}
      style={styles.clearButton}
    />
  );

  return (
    <Screen
      title={t(`places.titles.${params.target}`)}
      subtitle={origin && t('places.search.from', { address })}
      trailing={<HelpButton />}
      banner={
        <TextField
          label={t('places.search.label')}
          hideLabel
          icon={Search}
          placeholder={t('places.search.placeholder')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          trailing={text !== '' && clearButton}
          style={styles.field}
        />
      }
    >
      {text && searchText ? (
        <PlaceResults
          searchText={searchText}
          onChoose={(place) => (place.approximate ? openMap(place) : picker.choosePlace(place))}
          onChooseOnMap={() => openMap()}
        />
      ) : (
        <PlaceShortcuts picker={picker} onChooseOnMap={() => openMap()} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  clearButton: { marginEnd: -spacing.sm },
});
