import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useReviewCaseQuery } from '../../api/reviewReports';
import type { Schemas } from '../../api/types';
import { QueryPlaceholder, StaleDataBanner } from '../../components/QueryView';
import { AuditTrail } from '../../components/review/AuditTrail';
import { CaseFooter } from '../../components/review/CaseFooter';
import { CaseStatusPill } from '../../components/review/CaseStatusPill';
import { CaseThread } from '../../components/review/CaseThread';
import { CaseTrip } from '../../components/review/CaseTrip';
import { PartyCard } from '../../components/review/PartyCard';
import { getCaseTitle } from '../../components/review/reviewLabels';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../themes';

const SECTIONS = ['report', 'trip', 'people', 'audit'] as const;

type Section = (typeof SECTIONS)[number];

export function ReviewCaseScreen({ route }: ScreenProps<'ReviewCase'>) {
  const { t } = useTranslation();
  const caseQuery = useReviewCaseQuery(route.params.reportId);
  const [section, setSection] = useState<Section>('report');
  const reviewCase = caseQuery.data;

  if (!reviewCase) {
    return (
      <Screen title={t('reports.thread.title')}>
        <QueryPlaceholder query={caseQuery} />
      </Screen>
    );
  }
  const { summary } = reviewCase;
  const isFooterShown = section === 'report' || summary.report.status === 'open';

  return (
    <Screen
      title={getCaseTitle(summary)}
      subtitle={t('reports.thread.reference', { reference: summary.report.reference })}
      trailing={<CaseStatusPill report={summary.report} />}
      scroll={false}
      footer={isFooterShown && <CaseFooter summary={summary} />}
    >
      <View style={styles.controls}>
        <SegmentedControl
          label={t('review.case.section')}
          value={section}
          onChange={setSection}
          options={SECTIONS.map((value) => ({ value, label: t(`review.case.sections.${value}`) }))}
        />
        <StaleDataBanner query={caseQuery} />
      </View>
      <CaseSection
        key={section}
        section={section}
        reviewCase={reviewCase}
        onRefresh={caseQuery.refetch}
      />
    </Screen>
  );
}

type CaseSectionProps = {
  section: Section;
  reviewCase: Schemas['ReviewCase'];
  onRefresh: () => Promise<unknown>;
};

/** Opens at the top, and scrolls to a reply that arrives while the thread is shown. */
function CaseSection({ section, reviewCase, onRefresh }: CaseSectionProps) {
  const scrollRef = useRef<ScrollView>(null);
  const shownReplyCount = useRef(reviewCase.replies.length);
  const refreshControl = useRefreshControl(onRefresh);

  function scrollToNewReply() {
    if (section === 'report' && reviewCase.replies.length > shownReplyCount.current) {
      shownReplyCount.current = reviewCase.replies.length;
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onContentSizeChange={scrollToNewReply}
    >
      {section === 'report' && <CaseThread reviewCase={reviewCase} />}
      {section === 'trip' && <CaseTrip reviewCase={reviewCase} />}
      {section === 'people' &&
        reviewCase.parties.map((party) => (
          <PartyCard key={party.id} summary={reviewCase.summary} party={party} />
        ))}
      {section === 'audit' && <AuditTrail entries={reviewCase.auditEntries} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
