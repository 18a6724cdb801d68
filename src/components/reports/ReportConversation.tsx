import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useTripQuery } from '../../api/trips';
import type { Schemas } from '../../api/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../themes';
import { formatTimestamp } from '../../utils/dates';
import { MessageBubble } from '../MessageBubble';
import { TripSummaryCard } from '../rides/TripSummaryCard';
import { Text } from '../Text';
import { ReportTimeline } from './ReportTimeline';

/** The timeline, trip and messages of a report, kept scrolled to the newest message. */
export function ReportConversation({
  thread: { report, replies },
}: {
  thread: Schemas['ReportThread'];
}) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
    >
      <ReportTimeline report={report} />
      {!!report.tripId && <ReportedTrip tripId={report.tripId} />}
      {report.source === 'form' ? (
        <MessageBubble isOwn body={report.description} time={formatTimestamp(report.createdAt)} />
      ) : (
        <Note text={t(`reports.sourceDetails.${report.source}`)} />
      )}
      {replies.map(({ id, body, fromSupport, createdAt }) => (
        <MessageBubble
          key={id}
          isOwn={!fromSupport}
          author={fromSupport ? t('reports.thread.support') : undefined}
          body={body}
          time={formatTimestamp(createdAt)}
        />
      ))}
      {replies.length === 0 && <Note text={t('reports.thread.waiting')} />}
    </ScrollView>
  );
}

function ReportedTrip({ tripId }: { tripId: string }) {
  const navigation = useAppNavigation();
  const trip = useTripQuery(tripId).data;

  return (
    trip && (
      <TripSummaryCard trip={trip} onPress={() => navigation.navigate('TripDetail', { tripId })} />
    )
  );
}

function Note({ text }: { text: string }) {
  return (
    <Text variant="secondary" color="textSecondary" centered>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
