import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, sizes, spacing } from '../themes';
import { Text } from './Text';
import { Touchable } from './Touchable';

type StopKind = 'pickup' | 'dropoff';

type RouteSummaryProps = {
  pickup: string;
  dropoff: string;
  /** Makes each stop a button. */
  onStopPress?: (kind: StopKind) => void;
  style?: StyleProp<ViewStyle>;
};

const MARKER_SIZE = 10;

export function RouteSummary({ pickup, dropoff, onStopPress, style }: RouteSummaryProps) {
  return (
    <View style={style}>
      <Stop kind="pickup" address={pickup} onPress={onStopPress} />
      <Stop kind="dropoff" address={dropoff} onPress={onStopPress} />
    </View>
  );
}

type StopProps = { kind: StopKind; address: string; onPress?: (kind: StopKind) => void };

function Stop({ kind, address, onPress }: StopProps) {
  const { t } = useTranslation();
  const label = `${t(`common.${kind}`)}: ${address}`;
  const content = (
    <>
      <View style={styles.rail}>
        <View style={[styles.line, kind === 'dropoff' && styles.drawn]} />
        <View style={[styles.marker, styles[kind]]} />
        <View style={[styles.line, kind === 'pickup' && styles.drawn]} />
      </View>
      <Text variant="label" numberOfLines={2} aria-label={label} style={styles.address}>
        {address}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={label}
      onPress={() => onPress(kind)}
      style={[styles.stop, styles.button]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.stop}>{content}</View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: 11 },
  button: { minHeight: sizes.touchTarget },
  rail: { alignItems: 'center', gap: 3 },
  line: { flex: 1, width: 2 },
  drawn: { backgroundColor: colors.track },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
  pickup: { borderRadius: radius.full, backgroundColor: colors.action },
  dropoff: { borderRadius: 3, backgroundColor: colors.accent },
  address: { flex: 1, alignSelf: 'center', marginVertical: spacing.xs + 1 },
});
