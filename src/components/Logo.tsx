import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '../themes';
import { Row } from './Row';
import { Text } from './Text';

type LogoProps = { size?: number; showName?: boolean };

export function Logo({ size = 40, showName }: LogoProps) {
  const { t } = useTranslation();

  return (
    <Row gap={size / 4}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
        <Rect width="96" height="96" rx="26" fill={colors.action} />
        <Path
          d="M60 26H43a11 11 0 0 0 0 22h10a11 11 0 0 1 0 22H36"
          fill="none"
          stroke={colors.card}
          strokeWidth="9"
          strokeLinecap="round"
        />
        <Circle
          cx="67"
          cy="26"
          r="9"
          fill={colors.accentSoft}
          stroke={colors.action}
          strokeWidth="3.5"
        />
        <Circle
          cx="29"
          cy="70"
          r="9"
          fill={colors.actionSoft}
          stroke={colors.action}
          strokeWidth="3.5"
        />
      </Svg>
      {showName && (
        <Text variant={size >= 40 ? 'sheetTitle' : 'heading'}>{t('common.appName')}</Text>
      )}
    </Row>
  );
}
