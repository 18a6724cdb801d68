import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useSendOfferMutation } from '../../api/requestCards';
import { useServerEvent } from '../../realtime/serverEvents';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { QueryView } from '../QueryView';
import { SheetHeader } from '../SheetHeader';
import { SkeletonCards } from '../Skeleton';
import { useBlockTapsOnChange } from '../TapShield';
import { showErrorToast, showToast } from '../Toast';
import { OfferActions } from './OfferActions';
import { RequestSummaryCard } from './RequestSummaryCard';
import { SentOffer } from './SentOffer';
import type { RequestCards } from './useRequestCards';

export function RequestList({ query, cards, offer }: RequestCards) {
  const { t } = useTranslation();
  const sendOffer = useSendOfferMutation();
  const pendingOffer = sendOffer.isPending ? sendOffer.variables : undefined;
  useBlockTapsOnChange(cards[0]?.id ?? '');

  useServerEvent('offer.declined', () => showToast(t('captain.offer.declined'), 'info'));
  useServerEvent('offer.expired', () => showToast(t('captain.offer.expired'), 'info'));

  function renderCards() {
    if (cards.length === 0) {
      return <WaitingCard />;
    }
    return cards.map((card) => (
      <Animated.View key={card.id} entering={FadeInDown}>
        <RequestSummaryCard card={card} price={offer?.price ?? card.offeredFare}>
          {offer ? (
            <SentOffer offer={offer} />
          ) : (
            <OfferActions
              card={card}
              pendingOffer={pendingOffer}
              onOffer={(price) =>
                sendOffer.mutate({ requestId: card.id, price }, { onError: showErrorToast })
              }
            />
          )}
        </RequestSummaryCard>
      </Animated.View>
    ));
  }

  const countPill = (
    <Pill tone="success" label={t('captain.requests.newCount', { total: cards.length })} />
  );
  return (
    <>
      <SheetHeader
        title={t(offer ? 'captain.offer.title' : 'captain.requests.title')}
        trailing={!offer && cards.length > 0 && countPill}
      />
      <QueryView query={query} skeleton={<SkeletonCards count={1} />}>
        {renderCards}
      </QueryView>
    </>
  );
}

function WaitingCard() {
  const { t } = useTranslation();

  return (
    <ListCard>
      <ListRow
        icon={Radar}
        tone="success"
        title={t('captain.requests.emptyTitle')}
        subtitle={t('captain.requests.emptyMessage')}
      />
    </ListCard>
  );
}
