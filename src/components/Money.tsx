import type { ColorName, TextVariant } from '../themes';
import { formatMoney } from '../utils/format';
import { Text } from './Text';

type MoneyProps = {
  amount: number;
  variant?: Extract<TextVariant, `figure${string}`>;
  color?: ColorName;
};

export function Money({ amount, variant = 'figure', color = 'price' }: MoneyProps) {
  // A monospaced space is as wide as a digit, so a narrow no-break space follows "Rs".
  return (
    <Text variant={variant} color={color}>
      {formatMoney(amount).replace(' ', '\u202F')}
    </Text>
  );
}
