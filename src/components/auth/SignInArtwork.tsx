import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../themes';

const SECTOR_SIZE = 132;
const STREET_SPACING = SECTOR_SIZE / 6;

/** Evenly spaced horizontal and vertical lines across the whole rotated plan. */
function buildGridPath(spacing: number) {
  return Array.from({ length: (6 * SECTOR_SIZE) / spacing }, (_, index) => {
    const offset = index * spacing - 3 * SECTOR_SIZE;
    return `M${offset} -400V400M-400 ${offset}H400`;
  }).join('');
}

const STREETS_PATH = buildGridPath(STREET_SPACING);
const AVENUES_PATH = buildGridPath(SECTOR_SIZE);

const GARDENS = [
  [-110, -88],
  [22, -44],
  [88, 44],
  [154, -88],
  [176, 66],
  [-198, -22],
  [44, 154],
];
const MARKETS = [
  [-66, -66],
  [66, -66],
  [66, 66],
  [198, 66],
  [-198, -66],
  [66, 198],
];

/** A drawn city plan with a ride in progress. It fills its parent and is cropped from below. */
export function SignInArtwork() {
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width="100%" height="100%" viewBox="0 0 390 330" preserveAspectRatio="xMidYMin slice">
        <CityPlan />
        <Ride />
      </Svg>
      <LinearGradient colors={[colors.actionSoft, colors.actionSoftClear]} style={styles.topFade} />
      <LinearGradient
        colors={[colors.backgroundClear, colors.background]}
        style={styles.bottomFade}
      />
    </View>
  );
}

function CityPlan() {
  return (
    <>
      <Rect width={390} height={330} fill={colors.mapLand} />
      <G transform="translate(140 150) rotate(-32)">
        {GARDENS.map(([x, y]) => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={STREET_SPACING}
            height={STREET_SPACING}
            fill={colors.mapPark}
          />
        ))}
        <Path d={STREETS_PATH} stroke={colors.mapRoad} strokeWidth={1.3} opacity={0.75} />
        {MARKETS.map(([x, y]) => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            transform="translate(-14 -14)"
            width={28}
            height={28}
            rx={4}
            fill={colors.mapMarket}
            stroke={colors.mapRoad}
            strokeWidth={2}
          />
        ))}
        <Rect x={-SECTOR_SIZE} width={SECTOR_SIZE} height={SECTOR_SIZE} fill={colors.mapPark} />
        <Path d={AVENUES_PATH} stroke={colors.mapRoad} strokeWidth={5.5} />
        <Path d={`M-400 ${SECTOR_SIZE}H400`} stroke={colors.mapHighway} strokeWidth={7} />
      </G>
      <Path
        d="M282 0c18 40-4 72 14 112s52 56 50 98 30 70 44 92"
        fill="none"
        stroke={colors.mapWater}
        strokeWidth={3}
      />
    </>
  );
}

function Ride() {
  return (
    <>
      <Path
        d="M70 196Q180 96 320 168"
        fill="none"
        stroke={colors.dark}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray="0.5 8"
      />
      <Circle cx={70} cy={196} r={22} fill={colors.actionHalo} />
      <Circle cx={70} cy={196} r={8} fill={colors.action} stroke={colors.card} strokeWidth={3} />
      <G transform="translate(178 140) rotate(-9)">
        <Rect
          x={-18}
          y={-10}
          width={36}
          height={20}
          rx={8}
          fill={colors.action}
          stroke={colors.card}
          strokeWidth={2}
        />
        <Rect x={3} y={-6} width={6} height={12} rx={2} fill={colors.successTint} />
        <Rect x={-11} y={-5.5} width={4.5} height={11} rx={2} fill={colors.successTint} />
      </G>
      <Path
        d="M320 168c-5-8-13-14-13-23a13 13 0 0 1 26 0c0 9-8 15-13 23Z"
        fill={colors.accent}
        stroke={colors.card}
        strokeWidth={2}
      />
      <Circle cx={320} cy={145} r={4.5} fill={colors.card} />
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  topFade: { position: 'absolute', top: 0, start: 0, end: 0, height: 125 },
  bottomFade: { position: 'absolute', bottom: 0, start: 0, end: 0, height: '24%' },
});
