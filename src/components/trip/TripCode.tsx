import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../themes';
import { Row } from '../Row';
import { Text } from '../Text';

type TripCodeProps = { code: string; title: string; hint: string };

export function TripCode({ code, title, hint }: TripCodeProps) {
  const { t } = useTranslation();

  return (
    <Row style={styles.box}>
      <View style={styles.texts}>
        <Text variant="secondaryBold" color="successText">
          {title}
        </Text>
        <Text variant="secondary" color="successText">
          {hint}
        </Text>
      </View>
      <Text
        variant="figureMedium"
        color="successText"
        aria-label={t('trip.code', { digits: [...code].join(' ') })}
        style={styles.code}
      >
        {code}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.input,
    backgroundColor: colors.successTint,
  },
  texts: { flex: 1 },
  code: { letterSpacing: 5 },
});
