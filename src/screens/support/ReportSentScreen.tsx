import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { useReportThreadQuery } from '../../api/reports';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Outcome } from '../../components/Outcome';
import { QueuedReportCard } from '../../components/reports/QueuedReportCard';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { useOutboxItems } from '../../realtime/outbox';

export function ReportSentScreen({ navigation, route }: ScreenProps<'ReportSent'>) {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const queuedItem = useOutboxItems('report').find(({ id }) => id === reportId);

  const footer = (
    <>
      <Button label={t('common.done')} onPress={navigation.goBack} />
      {!queuedItem && (
        <Button
          variant="secondary"
          label={t('reports.sent.view')}
          onPress={() => navigation.replace('ReportThread', { reportId })}
        />
      )}
    </>
  );

  return (
    <Screen gradient footer={footer}>
      {queuedItem ? (
        <>
          {queuedItem.errorCode ? (
            <Outcome
              icon={CircleAlert}
              tone="failed"
              title={t('reports.sent.refusedTitle')}
              message={t('reports.sent.refusedMessage')}
            />
          ) : (
            <Outcome
              icon={CloudUpload}
              tone="pending"
              title={t('reports.sent.queuedTitle')}
              message={t('reports.sent.queuedMessage')}
            />
          )}
          <QueuedReportCard item={queuedItem} onEdit={() => navigation.replace('ReportForm')} />
        </>
      ) : (
        <Receipt reportId={reportId} />
      )}
    </Screen>
  );
}

function Receipt({ reportId }: { reportId: string }) {
  const { t } = useTranslation();
  const report = useReportThreadQuery(reportId).data?.report;

  if (!report) {
    return null;
  }
  return (
    <>
      <Outcome
        icon={Check}
        tone="action"
        title={t('reports.sent.title')}
        message={t('reports.sent.message')}
      />
      <Card tone="dark">
        <Row spread wrap>
          <Text variant="label" color="textOnDark">
            {t('reports.sent.reference')}
          </Text>
          <Text variant="figureLarge" color="textOnDark" selectable>
            {report.reference}
          </Text>
        </Row>
      </Card>
    </>
  );
}
