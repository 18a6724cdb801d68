import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePhotoSource } from '../../api/photos';
import type { Schemas } from '../../api/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatTimeAgo } from '../../utils/dates';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { Plate } from '../Plate';
import { Row } from '../Row';
import { AverageRating } from '../Stars';
import { Text } from '../Text';

type CaptainQueueCardProps = { item: Schemas['ReviewCaptain'] };

export function CaptainQueueCard({ item }: CaptainQueueCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, name, photoUrl, vehicle } = item.captain;
  const photo = usePhotoSource(photoUrl);

  return (
    <Card onPress={() => navigation.navigate('ReviewCaptain', { captainId: id })}>
      <ListRow
        flush
        leading={<Avatar name={name} photo={photo} size={48} />}
        title={name}
        subtitle={t('trip.vehicle', vehicle)}
        trailing={<Icon icon={ChevronRight} size={18} color="placeholder" />}
      />
      <Divider />
      <Row spread wrap>
        <QueueDetail item={item} />
        <Plate plate={vehicle.plate} />
      </Row>
    </Card>
  );
}

function QueueDetail({ item }: CaptainQueueCardProps) {
  const { t } = useTranslation();
  const { status, submittedAt, isFlagged, recentRatingAvg, captain } = item;

  if (isFlagged) {
    const label = t('reviewCaptains.recentRating', { rating: recentRatingAvg?.toFixed(2) });
    return <Pill tone="failed" icon={Flag} label={label} />;
  }
  if (status !== 'pending' && captain.ratingAvg !== undefined) {
    return <AverageRating value={captain.ratingAvg} />;
  }
  return (
    <Text variant="secondary" color="textSecondary" style={styles.detail}>
      {status === 'pending' ? formatTimeAgo(submittedAt) : t('reviewCaptains.noRatings')}
    </Text>
  );
}

const styles = StyleSheet.create({
  detail: { flexShrink: 1 },
});
