import type { ColorName } from '../themes';
import { Text } from './Text';

type SectionLabelProps = { label: string; color?: ColorName };

export function SectionLabel({ label, color = 'textSecondary' }: SectionLabelProps) {
  return (
    <Text role="heading" variant="section" color={color}>
      {label}
    </Text>
  );
}
