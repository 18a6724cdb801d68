import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { setServerError } from '../../api/errorMessage';
import { useSavePlaceMutation } from '../../api/savedPlaces';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { FormTextField } from '../../components/FormTextField';
import { HelpButton } from '../../components/help/HelpButton';
import { DropoffMarker } from '../../components/map/MapMarkers';
import { MapSurface } from '../../components/map/MapSurface';
import { SAVED_PLACE_ICONS } from '../../components/places/placeIcons';
import { RemovePlaceButton } from '../../components/places/RemovePlaceButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { radius } from '../../themes';
import { createTextSchema } from '../../utils/typedInput';

const KINDS = ['home', 'work', 'other'] as const;

const placeSchema = z.object({
  kind: z.enum(KINDS),
  label: createTextSchema(40, 'places.saved.nameRequired'),
  address: createTextSchema(200),
});

export function SavedPlaceFormScreen({ route }: ScreenProps<'SavedPlaceForm'>) {
  const { t } = useTranslation();
  const { place, isNew } = route.params;
  const savePlace = useSavePlaceMutation();
  const form = useForm({ defaultValues: place, resolver: zodResolver(placeSchema) });
  const { field: kind } = useController({ control: form.control, name: 'kind' });
  const closeScreen = useDiscardGuard(form.formState.isDirty);

  const submit = form.handleSubmit((values) =>
    savePlace.mutate(
      { ...place, ...values },
      {
        onSuccess: () => closeScreen(),
        onError: (error) => setServerError(form, error),
      },
    ),
  );

  const footer = (
    <>
      <FieldError message={form.formState.errors.root?.server?.message} />
      <Button label={t('common.save')} pending={savePlace.isPending} onPress={submit} />
    </>
  );

  return (
    <Screen
      title={isNew ? t('places.saved.formTitle') : place.label}
      trailing={<HelpButton />}
      footer={footer}
    >
      <View style={styles.map}>
        <MapSurface focus={[place]}>
          <DropoffMarker position={place} />
        </MapSurface>
      </View>
      <SegmentedControl
        label={t('places.saved.kindLabel')}
        options={KINDS.map((value) => ({
          value,
          label: t(`places.saved.kinds.${value}`),
          icon: SAVED_PLACE_ICONS[value],
        }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <FormTextField
        control={form.control}
        name="label"
        label={t('places.saved.nameLabel')}
        placeholder={t('places.saved.namePlaceholder')}
      />
      <FormTextField
        control={form.control}
        name="address"
        label={t('places.saved.addressLabel')}
        hint={t('places.saved.addressHint')}
      />
      {!isNew && <RemovePlaceButton place={place} onRemoved={closeScreen} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 140, overflow: 'hidden', borderRadius: radius.card },
});
