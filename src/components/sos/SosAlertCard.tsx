import CircleCheck from 'lucide-react-native/icons/circle-check';
import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { navigationRef } from '../../navigation/navigationRef';
import { usePlatform } from '../../services/PlatformContext';
import { closeSosSheet } from '../../store/sosSheetStore';
import { colors } from '../../themes';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { sendSosAlert, useSosAlert } from './useSosAlert';

/** The button that alerts the reviewers, and afterwards whether the alert has reached them. */
export function SosAlertCard({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const { location, device } = usePlatform();
  const alert = useSosAlert(tripId);
  const isOnline = useIsOnline();

  function sendAlert() {
    device.playHaptic('warning');
    void sendSosAlert(tripId, location);
  }

  function openReport(reportId: string) {
    closeSosSheet();
    navigationRef.navigate('ReportThread', { reportId });
  }

  if (alert.status === 'sent') {
    return (
      <Card tone="success">
        <View accessible role="alert">
          <ListRow
            flush
            icon={CircleCheck}
            tone="action"
            title={t('sos.alert.sentTitle')}
            titleColor="successText"
            subtitle={t('sos.alert.sentMessage')}
          />
        </View>
        <Row>
          <Button
            variant="secondary"
            compact
            grow
            label={t('sos.alert.sendAgain')}
            onPress={sendAlert}
          />
          <Button
            variant="secondary"
            compact
            grow
            label={t('sos.alert.openReport')}
            onPress={() => openReport(alert.reportId)}
          />
        </Row>
      </Card>
    );
  }
  if (alert.status === 'queued') {
    return (
      <Card tone="pending">
        <View accessible role="alert">
          <ListRow
            flush
            icon={isOnline ? Siren : WifiOff}
            tone="dark"
            title={t('sos.alert.queuedTitle')}
            titleColor="pendingText"
            subtitle={t(isOnline ? 'sos.alert.sendingMessage' : 'sos.alert.offlineMessage')}
            trailing={<ActivityIndicator color={colors.pendingText} />}
          />
        </View>
      </Card>
    );
  }
  return (
    <Card>
      <ListRow
        flush
        icon={Siren}
        tone="failed"
        title={t('sos.alert.title')}
        subtitle={t('sos.alert.message')}
      />
      {alert.status === 'refused' && (
        <Banner
          tone="failed"
          title={t('sos.alert.refusedTitle')}
          message={t(`errors.codes.${alert.errorCode}`)}
        />
      )}
      <Button variant="danger" label={t('sos.alert.send')} onPress={sendAlert} />
    </Card>
  );
}
