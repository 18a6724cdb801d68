import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Trip } from '../../api/types';
import { enqueueOutboxItem } from '../../realtime/outbox';
import { createUserStore } from '../../store/createStore';
import { spacing } from '../../themes';
import type { TripRole } from '../../utils/tripStatus';
import { Chip } from '../Chip';
import { MessageComposer } from '../MessageComposer';
import { blockTapsBriefly } from '../TapShield';

const MAX_MESSAGE_LENGTH = 500;

const QUICK_REPLIES = {
  passenger: ['here', 'coming', 'where', 'thanks'],
  captain: ['onMyWay', 'arrived', 'where', 'traffic'],
} as const;

/** Unsent text by trip id, so that a look at the map does not lose it. */
const useDraftStore = createUserStore<Record<string, string>>({});

export function ChatComposer({ trip, role }: { trip: Trip; role: TripRole }) {
  const { t } = useTranslation();
  const draft = useDraftStore((drafts) => drafts[trip.id] ?? '');
  const setDraft = (text: string) => useDraftStore.setState({ [trip.id]: text });
  const sendMessage = (body: string) =>
    enqueueOutboxItem({ kind: 'message', tripId: trip.id, body });

  function sendQuickReply(body: string) {
    blockTapsBriefly();
    sendMessage(body);
  }

  function sendDraft(body: string) {
    sendMessage(body);
    setDraft('');
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.replies}
        contentContainerStyle={styles.repliesContent}
      >
        {QUICK_REPLIES[role].map((key) => {
          const reply = t(`chat.quickReplies.${key}`);
          return <Chip key={key} label={reply} onPress={() => sendQuickReply(reply)} />;
        })}
      </ScrollView>
      <MessageComposer
        label={t('chat.message')}
        value={draft}
        onChangeText={setDraft}
        onSend={sendDraft}
        maxCodePoints={MAX_MESSAGE_LENGTH}
      />
    </>
  );
}

const styles = StyleSheet.create({
  replies: { marginHorizontal: -spacing.screen },
  repliesContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
