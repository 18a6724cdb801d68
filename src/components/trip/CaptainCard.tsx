import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhotoSource } from '../../api/photos';
import type { Trip } from '../../api/types';
import { spacing } from '../../themes';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Plate } from '../Plate';
import { Row } from '../Row';
import { AverageRating } from '../Stars';
import { Text } from '../Text';
import { TripCode } from './TripCode';

/** What the passenger checks before she gets in: face, vehicle, plate and code. */
export function CaptainCard({ trip: { captain, code, status } }: { trip: Trip }) {
  const { t } = useTranslation();
  const photo = usePhotoSource(captain.photoUrl);

  return (
    <Card>
      <Row gap={10}>
        <Avatar name={captain.name} photo={photo} size={52} />
        <View style={styles.texts}>
          <Row gap={spacing.xs}>
            <Text variant="cardTitle" numberOfLines={2} style={styles.shrink}>
              {captain.name}
            </Text>
            <View accessible role="img" aria-label={t('trip.passenger.verified')}>
              <Icon icon={BadgeCheck} size={17} color="action" />
            </View>
          </Row>
          <View style={styles.details}>
            {captain.ratingAvg !== undefined && <AverageRating value={captain.ratingAvg} />}
            <Text variant="secondary" color="textSecondary" style={styles.shrink}>
              {t('trip.vehicle', captain.vehicle)}
            </Text>
          </View>
        </View>
        <Plate plate={captain.vehicle.plate} />
      </Row>
      {!!code && status !== 'on_trip' && (
        <TripCode
          code={code}
          title={t('trip.passenger.codeTitle')}
          hint={t('trip.passenger.codeHint')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  shrink: { flexShrink: 1 },
});
