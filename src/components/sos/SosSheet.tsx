import type { LucideIcon } from 'lucide-react-native';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { POLICE_PHONE, RESCUE_PHONE } from '../../config/supportContacts';
import { useSupportActions } from '../../hooks/useSupportActions';
import { closeSosSheet, useSosSheetStore } from '../../store/sosSheetStore';
import { spacing } from '../../themes';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ModalSheet } from '../ModalSheet';
import { Row } from '../Row';
import { Text } from '../Text';
import { SosAlertCard } from './SosAlertCard';
import { SosShareCard } from './SosShareCard';

/** Opened by `SosButton`. Render it once, beside the navigator. */
export function SosSheet() {
  const { t } = useTranslation();
  const tripId = useSosSheetStore((sheet) => sheet.tripId);

  if (!tripId) {
    return null;
  }
  return (
    <ModalSheet visible title={t('sos.title')} subtitle={t('sos.subtitle')} onClose={closeSosSheet}>
      <Row>
        <EmergencyCall phone={POLICE_PHONE} service={t('sos.police')} icon={Phone} />
        <EmergencyCall phone={RESCUE_PHONE} service={t('sos.rescue')} icon={Ambulance} />
      </Row>
      <SosAlertCard tripId={tripId} />
      <SosShareCard tripId={tripId} />
    </ModalSheet>
  );
}

type EmergencyCallProps = { phone: string; service: string; icon: LucideIcon };

function EmergencyCall({ phone, service, icon }: EmergencyCallProps) {
  const { t } = useTranslation();
  const { dialPhone } = useSupportActions();

  return (
    <Card tone="failed" onPress={() => dialPhone(phone)} style={styles.call}>
      <IconTile icon={icon} tone="urgent" round />
      <View style={styles.texts}>
        <Text variant="cardTitle" color="failedText">
          {t('sos.call', { phone })}
        </Text>
        <Text variant="secondary" color="failedText">
          {service}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  call: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  texts: { flex: 1 },
});
