import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../themes';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function MapFallback({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();

  return (
    <View style={styles.fallback}>
      {!isShortWindow && <Icon icon={MapIcon} size={28} color="neutralText" />}
      <Text variant="label" color="neutralText" centered>
        {t('map.loadFailed')}
      </Text>
      <Button variant="secondary" compact label={t('map.reload')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  fallback: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xl },
});
