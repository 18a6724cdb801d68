import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, spacing } from '../themes';
import { Text } from './Text';

type RouteSummaryProps = { pickup: string; dropoff: string; style?: StyleProp<ViewStyle> };

const MARKER_SIZE = 10;

export function RouteSummary({ pickup, dropoff, style }: RouteSummaryProps) {
  const { t } = useTranslation();

  return (
    <View style={style}>
      <View style={styles.stop}>
        <View style={styles.rail}>
          <View style={styles.line} />
          <View style={[styles.marker, styles.pickupMarker]} />
          <View style={[styles.line, styles.drawn]} />
        </View>
        <Text
          variant="label"
          numberOfLines={2}
          aria-label={`${t('common.pickup')}: ${pickup}`}
          style={styles.address}
        >
          {pickup}
        </Text>
      </View>
      <View style={styles.stop}>
        <View style={styles.rail}>
          <View style={[styles.line, styles.drawn]} />
          <View style={[styles.marker, styles.dropoffMarker]} />
          <View style={styles.line} />
        </View>
        <Text
          variant="label"
          numberOfLines={2}
          aria-label={`${t('common.dropoff')}: ${dropoff}`}
          style={styles.address}
        >
          {dropoff}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: 11 },
  rail: { alignItems: 'center', gap: 3 },
  line: { flex: 1, width: 2 },
  drawn: { backgroundColor: colors.track },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
  pickupMarker: { borderRadius: radius.full, backgroundColor: colors.action },
  dropoffMarker: { borderRadius: 3, backgroundColor: colors.accent },
  address: { flex: 1, marginVertical: spacing.xs + 1 },
});
