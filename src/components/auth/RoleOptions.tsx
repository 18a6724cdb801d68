import MapPinned from 'lucide-react-native/icons/map-pinned';
import CarFront from 'lucide-react-native/icons/car-front';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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

  return (
    <Row role="radiogroup" aria-label={t('auth.role.subtitle')}>
      {OPTIONS.map(({ role, icon, tone }) => (
        <Card
          key={role}
          selected={role === value}
          onPress={() => onChange(role)}
          style={styles.option}
        >
          <IconTile icon={icon} tone={role === value ? 'action' : tone} size={52} />
          <View style={styles.texts}>
            <Text variant="heading">{t(`auth.role.${role}`)}</Text>
            <Text variant="secondary" color="textSecondary">
              {t(`auth.role.${role}Detail`)}
            </Text>
          </View>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignSelf: 'stretch' },
  texts: { gap: spacing.xs },
});
