import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { setServerError } from '../../api/errorMessage';
import { useRateTripMutation, useSkipRatingMutation } from '../../api/ratings';
import { useTripQuery } from '../../api/trips';
import type { Schemas, Trip } from '../../api/types';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryPlaceholder } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SosButton } from '../../components/sos/SosButton';
import { showToast } from '../../components/Toast';
import { CompletedTripHeader } from '../../components/trip/CompletedTripHeader';
import { RatingFields, ratingSchema } from '../../components/trip/RatingFields';
import { useStageAnnouncement } from '../../components/trip/useStageAnnouncement';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { getFirstName } from '../../utils/text';

/** Shown by itself when a trip completes. It closes once the trip is rated or skipped. */
export function RatePromptScreen({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const skip = useSkipRatingMutation(trip);

  useStageAnnouncement(trip.status, t('rating.arrived'));

  return (
    <RatingForm
      trip={trip}
      heading={t('rating.arrived')}
      hideBack
      leading={<SosButton tripId={trip.id} endedAt={trip.endedAt} />}
      trailing={
        <Button compact variant="secondary" label={t('rating.skip')} onPress={skip.mutate} />
      }
    />
  );
}

/** Opened from the details of an earlier trip. */
export function RateScreen({ route }: ScreenProps<'Rate'>) {
  const { t } = useTranslation();
  const tripQuery = useTripQuery(route.params.tripId);

  return tripQuery.data ? (
    <RatingForm trip={tripQuery.data} heading={t('rating.title')} isStackScreen />
  ) : (
    <Screen>
      <QueryPlaceholder query={tripQuery} />
    </Screen>
  );
}

type RatingFormProps = Pick<ComponentProps<typeof Screen>, 'hideBack' | 'leading' | 'trailing'> & {
  trip: Trip;
  heading: string;
  /** True above the trip's details, where the form closes itself once it is sent. */
  isStackScreen?: boolean;
};

function RatingForm({ trip, heading, isStackScreen = false, ...screenProps }: RatingFormProps) {
  const { t } = useTranslation();
  const rateTrip = useRateTripMutation(trip);
  const form = useForm({
    resolver: zodResolver(ratingSchema),
    defaultValues: { stars: 0, tags: [], comment: '' },
  });
  const closeScreen = useDiscardGuard(isStackScreen && form.formState.isDirty);
  const name = getFirstName(trip.captain.name) || t('rating.unnamedCaptain');

  async function submitRating(rating: Schemas['Rating']) {
    try {
      await rateTrip.mutateAsync(rating);
      showToast(t('rating.thanks'));
      if (isStackScreen) {
        closeScreen();
      }
    } catch (error) {
      setServerError(form, error);
    }
  }

  const footer = (
    <>
      <FieldError message={form.formState.errors.root?.server?.message} />
      <Button
        label={t('rating.send')}
        pending={rateTrip.isPending}
        onPress={form.handleSubmit(submitRating)}
      />
    </>
  );

  return (
    <Screen gradient banner={<OfflineBanner fullWidth />} footer={footer} {...screenProps}>
      <CompletedTripHeader
        trip={trip}
        title={heading}
        amountLabel={t(trip.cashCollected === false ? 'rating.unpaid' : 'rating.paid', { name })}
        amount={trip.fare}
      />
      <RatingFields control={form.control} captainName={name} />
    </Screen>
  );
}
