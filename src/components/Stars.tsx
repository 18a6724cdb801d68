import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../themes';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STAR_COUNTS = [1, 2, 3, 4, 5];

/** The stars that one ride was given. */
export function Stars({ count, size = 16 }: { count: number; size?: number }) {
  const { t } = useTranslation();

  return (
    <Row accessible role="img" aria-label={t('common.stars', { count })} gap={2}>
      {STAR_COUNTS.slice(0, count).map((star) => (
        <Icon key={star} icon={Star} size={size} color="star" filled />
      ))}
    </Row>
  );
}

/** One star and an average rating, such as 4.9. */
export function AverageRating({ value }: { value: number }) {
  return (
    <Row gap={spacing.xs}>
      <Icon icon={Star} size={14} color="star" filled />
      <Text variant="secondaryBold" color="textSecondary">
        {value.toFixed(1)}
      </Text>
    </Row>
  );
}

type StarsInputProps = { value: number; onChange: (stars: number) => void };

export function StarsInput({ value, onChange }: StarsInputProps) {
  const { t } = useTranslation();

  return (
    <Row role="radiogroup" gap={spacing.xs} style={styles.input}>
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('common.stars', { count })}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          style={styles.star}
        >
          <Icon
            icon={Star}
            size={40}
            color={count <= value ? 'star' : 'textSecondaryOnDark'}
            filled={count <= value}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { justifyContent: 'center' },
  star: { padding: spacing.xs },
});
