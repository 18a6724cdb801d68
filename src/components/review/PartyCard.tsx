import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatDay } from '../../utils/dates';
import { formatMoney } from '../../utils/format';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { CATEGORY_APPEARANCES, getReportTitle } from '../reports/reportLabels';
import { Row } from '../Row';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { CallButton } from './CallButton';
import { CaseStatusPill } from './CaseStatusPill';
import { CollapsibleListCard } from './CollapsibleListCard';
import { getShortUserName, getUserName } from './reviewLabels';
import { SuspensionControl } from './SuspensionControl';
import { WalletAdjustmentDialog } from './WalletAdjustmentDialog';

const COLLAPSED_REPORT_COUNT = 3;

type PartyCardProps = { summary: Schemas['ReviewReport']; party: Schemas['ReviewParty'] };

/** One person on a case, with the actions on her account and her other reports. */
export function PartyCard({ summary: { report, author }, party }: PartyCardProps) {
  const { t } = useTranslation();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const { balance, lateCancellationCount } = party;
  const name = getUserName(party);
  const isErased = party.isDeleted && !party.name;
  const hasOtherReports = party.earlierReports.length > 0;
  const facts = [
    t(party.role === 'captain' ? 'review.party.captain' : 'review.party.passenger'),
    balance !== undefined && t('review.party.balance', { amount: formatMoney(balance) }),
    lateCancellationCount > 0 &&
      t('review.party.lateCancellations', { count: lateCancellationCount }),
  ];

  return (
    <>
      <SectionLabel
        label={t(party.id === author.id ? 'review.party.author' : 'review.party.other')}
      />
      <Card>
        <ListRow
          flush
          leading={<Avatar name={party.name} />}
          title={name}
          subtitle={facts.filter(Boolean).join(' · ')}
          trailing={party.isDeleted && <Pill label={t('review.party.closed')} />}
        />
        {!hasOtherReports && (
          <Text variant="secondary" color="textSecondary">
            {t('review.party.noReports', { name: getShortUserName(party) })}
          </Text>
        )}
        {!isErased && (
          <Row>
            <CallButton reportId={report.id} user={party} />
            {balance !== undefined && !party.isDeleted && (
              <Button
                variant="secondary"
                compact
                grow
                icon={Wallet}
                label={t('review.wallet.action')}
                onPress={() => setIsAdjusting(true)}
              />
            )}
          </Row>
        )}
        {!isErased && (
          <SuspensionControl
            userId={party.id}
            name={name}
            suspensionReason={party.suspensionReason}
            reportId={report.id}
          />
        )}
      </Card>
      {hasOtherReports && <EarlierReports party={party} />}
      <WalletAdjustmentDialog
        visible={isAdjusting}
        party={party}
        reportId={report.id}
        onClose={() => setIsAdjusting(false)}
      />
    </>
  );
}

function EarlierReports({ party }: { party: Schemas['ReviewParty'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <CollapsibleListCard collapsedRowCount={COLLAPSED_REPORT_COUNT}>
      {party.earlierReports.map(({ report, author }) => (
        <ListRow
          key={report.id}
          {...CATEGORY_APPEARANCES[report.category]}
          title={getReportTitle(report)}
          subtitle={t(`review.party.${author.id === party.id ? 'reportByHer' : 'reportAboutHer'}`, {
            reference: report.reference,
            day: formatDay(report.createdAt),
          })}
          trailing={<CaseStatusPill report={report} />}
          onPress={() => navigation.push('ReviewCase', { reportId: report.id })}
        />
      ))}
    </CollapsibleListCard>
  );
}
