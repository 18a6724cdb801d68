import MapPinned from 'lucide-react-native/icons/map-pinned';
import CarFront from 'lucide-react-native/icons/car-front';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../themes';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Text } from '../Text';

const OPTIONS = [
  { role: 'passenger', icon: MapPinned, tone: 'success' },
  { role: 'captain', icon: CarFront, tone: 'accent' },
] as const;

type StartingRole = (typeof OPTIONS)[number]['role'];

type RoleOptionsProps = { value: StartingRole; onChange: (role: StartingRole) => void };

export function RoleOptions({ value, onChange }: RoleOptionsProps) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();

  return (
    <Row role="radiogroup" aria-label={t('auth.role.subtitle')}>
      {OPTIONS.map(({ role, icon, tone }) => (
        <Card
          key={role}
          selected={role === value}
          onPress={() => onChange(role)}
          style={styles.option}
        >
          <View style={[styles.heading, isShortWindow && styles.compactHeading]}>
            <IconTile
              icon={icon}
              tone={role === value ? 'action' : tone}
              size={isShortWindow ? 32 : 52}
            />
            <Text variant={isShortWindow ? 'cardTitle' : 'heading'}>{t(`auth.role.${role}`)}</Text>
          </View>
          <Text variant="secondary" color="textSecondary">
            {t(`auth.role.${role}Detail`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignSelf: 'stretch', gap: spacing.xs },
  heading: { gap: spacing.md },
  compactHeading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
