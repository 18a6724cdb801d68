import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { flattenPages } from '../../api/pagination';
import { useReviewChatQuery } from '../../api/reviewReports';
import type { Trip } from '../../api/types';
import { formatTimestamp } from '../../utils/dates';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { MessageBubble } from '../MessageBubble';
import { ModalSheet } from '../ModalSheet';
import { QueryView } from '../QueryView';
import { SkeletonCards } from '../Skeleton';
import { getUserName } from './reviewLabels';

type CaseChatSheetProps = { reportId: string; trip: Trip; onClose: () => void };

/** Mounting it requests the chat, which the server audits. */
export function CaseChatSheet({ reportId, trip, onClose }: CaseChatSheetProps) {
  const { t } = useTranslation();
  const chatQuery = useReviewChatQuery(reportId);
  const messages = flattenPages(chatQuery.data).reverse();

  return (
    <ModalSheet
      visible
      title={t('review.chat.title')}
      subtitle={t('review.chat.notice')}
      onClose={onClose}
    >
      <QueryView query={chatQuery} skeleton={<SkeletonCards count={2} />}>
        {() => (
          <>
            {messages.length === 0 && (
              <Banner tone="neutral" icon={MessagesSquare} message={t('review.chat.empty')} />
            )}
            {chatQuery.hasNextPage && (
              <Button
                variant="text"
                compact
                label={t('review.chat.earlier')}
                pending={chatQuery.isFetchingNextPage}
                onPress={chatQuery.fetchNextPage}
              />
            )}
            {messages.map(({ id, senderId, body, sentAt }) => (
              <MessageBubble
                key={id}
                isOwn={senderId === trip.captain.id}
                author={getUserName(senderId === trip.captain.id ? trip.captain : trip.passenger)}
                body={body}
                time={formatTimestamp(sentAt)}
              />
            ))}
          </>
        )}
      </QueryView>
    </ModalSheet>
  );
}
