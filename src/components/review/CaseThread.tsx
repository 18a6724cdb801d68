import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import type { Coordinates } from '../../services/mapAdapter';
import { usePlatform } from '../../services/PlatformContext';
import { formatTimestamp } from '../../utils/dates';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { MessageBubble } from '../MessageBubble';
import { CATEGORY_APPEARANCES } from '../reports/reportLabels';
import { ReportTimeline } from '../reports/ReportTimeline';
import { Row } from '../Row';
import { showToast } from '../Toast';
import { CallButton } from './CallButton';
import { CaseMap } from './CaseMap';
import { getCaseDescription, getUserName, isUrgent } from './reviewLabels';

/** What was reported and the replies. An SOS starts with where she is and a way to call her. */
export function CaseThread({ reviewCase }: { reviewCase: Schemas['ReviewCase'] }) {
  const { t } = useTranslation();
  const { summary, replies } = reviewCase;
  const { report, author } = summary;

  return (
    <>
      {report.source !== 'form' && <EventCard summary={summary} />}
      {isUrgent(report) && <CaseMap reviewCase={reviewCase} />}
      <ReportTimeline report={report} />
      {report.source === 'form' && (
        <MessageBubble
          isOwn={false}
          author={getUserName(author)}
          body={getCaseDescription(summary)}
          time={formatTimestamp(report.createdAt)}
        />
      )}
      {replies.map(({ id, body, fromSupport, createdAt }) => (
        <MessageBubble
          key={id}
          isOwn={fromSupport}
          author={fromSupport ? t('reports.thread.support') : getUserName(author)}
          body={body}
          time={formatTimestamp(createdAt)}
        />
      ))}
    </>
  );
}

function EventCard({ summary }: { summary: Schemas['ReviewReport'] }) {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const { report, author, position } = summary;

  function openPosition({ lat, lng }: Coordinates) {
    links.openNavigation({ lat, lng }).catch(() => showToast(t('review.case.noMapsApp'), 'error'));
  }

  return (
    <Card>
      <ListRow
        flush
        {...CATEGORY_APPEARANCES[report.category]}
        title={getUserName(author)}
        subtitle={getCaseDescription(summary)}
      />
      {isUrgent(report) && (
        <Row>
          <CallButton reportId={report.id} user={author} />
          {position && (
            <Button
              variant="secondary"
              compact
              grow
              icon={Navigation}
              label={t('review.case.openInMaps')}
              onPress={() => openPosition(position)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
