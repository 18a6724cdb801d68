import { memo } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { Schemas } from '../../api/types';
import { colors } from '../../themes';

export type VehicleType = Schemas['VehicleType'];

export const PICKUP_DOT_SIZE = 44;

export function PickupDot() {
  return (
    <Svg width={PICKUP_DOT_SIZE} height={PICKUP_DOT_SIZE} viewBox="0 0 44 44">
      <Circle cx={22} cy={22} r={22} fill={colors.actionHalo} />
      <Circle cx={22} cy={22} r={8} fill={colors.action} stroke={colors.card} strokeWidth={3.5} />
    </Svg>
  );
}

export function DropoffPin() {
  return (
    <Svg width={30} height={38} viewBox="0 0 30 38">
      <Path
        d="M15 36.5C9 29 1.5 22.5 1.5 14.5a13.5 13.5 0 0 1 27 0c0 8-7.5 14.5-13.5 22Z"
        fill={colors.accent}
        stroke={colors.card}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={15} cy={14.5} r={4.6} fill={colors.card} />
    </Svg>
  );
}

/** A vehicle seen from above, facing north. */
export const VehicleTopView = memo(function VehicleTopView({ type }: { type: VehicleType }) {
  const outline = { stroke: colors.card, strokeWidth: 2 };
  return (
    <Svg width={44} height={44} viewBox="0 0 44 44">
      <Rect x={10.5} y={3.5} width={23} height={39} rx={10} fill={colors.border} />
      {type === 'car' ? (
        <>
          <Rect x={12} y={4} width={20} height={36} rx={8} fill={colors.action} {...outline} />
          <Path d="M15.5 14q6.5-3.5 13 0l-1.5 5.5h-10Z" fill={colors.successTint} />
          <Path d="M17 30h10l1 4q-6 2.5-12 0Z" fill={colors.successTint} />
        </>
      ) : (
        <>
          <Path
            d="M22 4c5 0 10 7 10 14v17q0 5-5 5H17q-5 0-5-5V18c0-7 5-14 10-14Z"
            fill={colors.accent}
            {...outline}
          />
          <Path d="M17.5 12q4.5-3 9 0l1.5 4H16Z" fill={colors.glass} />
          <Rect x={15} y={18} width={14} height={19} rx={3.5} fill={colors.dark} />
        </>
      )}
    </Svg>
  );
});
