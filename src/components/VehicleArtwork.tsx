import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { colors } from '../themes';

type VehicleArtworkProps = { type: 'car' | 'rickshaw'; width?: number };

export function VehicleArtwork({ type, width = 88 }: VehicleArtworkProps) {
  return (
    <Svg aria-hidden width={width} height={(width * 64) / 120} viewBox="0 0 120 64">
      {type === 'car' ? <CarShapes /> : <RickshawShapes />}
    </Svg>
  );
}

function CarShapes() {
  return (
    <>
      <Ellipse cx="60" cy="58" rx="53" ry="3" fill={colors.dark} opacity=".1" />
      <Path
        d="M8 45V34c0-3 1-6 3-9l6-10c2-3 5-5 9-5h39c4 0 7 1 10 4l14 13 15 3c5 1 8 5 8 10v6c0 3-2 5-5 5H14c-4 0-6-2-6-6Z"
        fill={colors.action}
      />
      <Path d="M8 43h104v3c0 3-2 5-5 5H14c-4 0-6-2-6-6Z" fill={colors.actionPressed} />
      <Path
        d="M23 17c1-2 3-2.5 5-2.5h19V28H17Zm28-2.5h13c3 0 5 1 7 3L82 28H51Z"
        fill={colors.successTint}
      />
      <Path d="M49 30v13" stroke={colors.actionPressed} strokeWidth="1.2" />
      <Rect x="53" y="32" width="7" height="2" rx="1" fill={colors.actionSoft} />
      <Rect x="37" y="32" width="7" height="2" rx="1" fill={colors.actionSoft} />
      <Path d="M103 33c4 0 7 2 8 5h-6c-2 0-3-3-2-5Z" fill={colors.pendingTint} />
      <Rect x="8" y="31" width="4" height="7" rx="1.5" fill={colors.accentSoft} />
      <Circle cx="30" cy="49" r="9.5" fill={colors.dark} />
      <Circle cx="30" cy="49" r="4.2" fill={colors.inset} />
      <Circle cx="90" cy="49" r="9.5" fill={colors.dark} />
      <Circle cx="90" cy="49" r="4.2" fill={colors.inset} />
    </>
  );
}

function RickshawShapes() {
  return (
    <>
      <Ellipse cx="61" cy="59" rx="42" ry="3" fill={colors.dark} opacity=".1" />
      <Path d="M82 10l8 21h-9l-4-21Z" fill={colors.glass} />
      <Path d="M82 9l9 23" stroke={colors.dark} strokeWidth="2.4" strokeLinecap="round" />
      <Path d="M22 33V16c0-7 5-12 12-12h42c4 0 7 2 8 6H41c-3 0-5 2-5 5v18Z" fill={colors.dark} />
      <Rect x="26" y="15" width="6" height="11" rx="2.5" fill={colors.glass} />
      <Rect x="58" y="9" width="2.6" height="36" fill={colors.dark} />
      <Rect x="36" y="23" width="5" height="14" rx="2.5" fill={colors.accentText} />
      <Rect x="60" y="33" width="10" height="4" rx="2" fill={colors.accentText} />
      <Path d="M74 27l8 5" stroke={colors.dark} strokeWidth="2.4" strokeLinecap="round" />
      <Path
        d="M22 32h20c4 0 6 2 7 6l1 6h8v-8h9v8h11l3-13h10c3 4 4 9 3 14l-4 6H27c-3 0-5-2-5-5Z"
        fill={colors.accent}
      />
      <Rect x="22" y="35" width="25" height="2.4" fill={colors.pendingTint} />
      <Circle cx="93" cy="36" r="2.8" fill={colors.pendingTint} />
      <Circle cx="38" cy="51" r="8.5" fill={colors.dark} />
      <Circle cx="38" cy="51" r="3.7" fill={colors.inset} />
      <Circle cx="94" cy="52" r="7.5" fill={colors.dark} />
      <Circle cx="94" cy="52" r="3.3" fill={colors.inset} />
      <Path
        d="M85 49a10 10 0 0 1 18-2"
        fill="none"
        stroke={colors.accentText}
        strokeWidth="3"
        strokeLinecap="round"
      />
    </>
  );
}
