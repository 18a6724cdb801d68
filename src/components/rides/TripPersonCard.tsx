import { useTranslation } from 'react-i18next';

import { usePhotoSource } from '../../api/photos';
import type { Schemas, Trip } from '../../api/types';
import { useUser } from '../../store/serverStateStore';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { Plate } from '../Plate';
import { Row } from '../Row';
import { Stars } from '../Stars';
import { Text } from '../Text';
import { getOtherPartyName } from './tripLabels';

/** The other woman on a trip, and the rating that the ride was given. */
export function TripPersonCard({ trip, isCaptain }: { trip: Trip; isCaptain: boolean }) {
  const { t } = useTranslation();
  const name = getOtherPartyName(trip, useUser().id);
  const photo = usePhotoSource(isCaptain ? undefined : trip.captain.photoUrl);
  const { colour, make, model, plate } = trip.captain.vehicle;

  return (
    <Card>
      <ListRow
        flush
        leading={<Avatar name={name} photo={photo} />}
        title={name}
        subtitle={
          isCaptain ? t('rides.detail.passenger') : t('trip.vehicle', { colour, make, model })
        }
        trailing={!isCaptain && !!plate && <Plate plate={plate} />}
      />
      {trip.rating && <RatingSummary rating={trip.rating} />}
    </Card>
  );
}

function RatingSummary({ rating: { stars, tags = [], comment } }: { rating: Schemas['Rating'] }) {
  const { t } = useTranslation();

  return (
    <>
      <Divider />
      <Row spread>
        <Text variant="label">{t('rides.detail.rating')}</Text>
        <Stars count={stars} size={20} />
      </Row>
      {tags.length > 0 && (
        <Row wrap>
          {tags.map((tag) => (
            <Pill key={tag} label={t(`rating.tags.${tag}`)} />
          ))}
        </Row>
      )}
      {!!comment && <Text color="textSecondary">{comment}</Text>}
    </>
  );
}
