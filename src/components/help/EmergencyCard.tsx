import Phone from 'lucide-react-native/icons/phone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { POLICE_PHONE } from '../../config/supportContacts';
import { useSupportActions } from '../../hooks/useSupportActions';
import { spacing } from '../../themes';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

export function EmergencyCard() {
  const { t } = useTranslation();
  const { dialPhone } = useSupportActions();

  return (
    <Card tone="failed">
      <Row gap={spacing.md}>
        <Icon icon={ShieldAlert} size={26} color="failedText" />
        <View style={styles.texts}>
          <Text variant="cardTitle" color="failedText">
            {t('help.emergency.title')}
          </Text>
          <Text variant="secondary" color="failedText">
            {t('help.emergency.detail')}
          </Text>
        </View>
        <Button
          variant="danger"
          compact
          icon={Phone}
          label={t('help.emergency.call')}
          onPress={() => dialPhone(POLICE_PHONE)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
