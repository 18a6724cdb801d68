import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../themes';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const STATUS_ICONS = { pending: Clock, delivered: Check, read: CheckCheck, failed: CircleAlert };

const APPEARANCES = {
  other: { text: 'text', meta: 'textSecondary' },
  own: { text: 'textOnDark', meta: 'successTint' },
  failed: { text: 'failedText', meta: 'failedText' },
} as const;

export type MessageStatus = keyof typeof STATUS_ICONS;

type MessageBubbleProps = {
  body: string;
  isOwn: boolean;
  /** Already formatted. A pending or failed message shows its status instead. */
  time?: string;
  author?: string;
  status?: MessageStatus;
};

export function MessageBubble({ body, isOwn, time, author, status }: MessageBubbleProps) {
  const { t } = useTranslation();
  const isUnsent = status === 'pending' || status === 'failed';
  const side = isOwn ? 'own' : 'other';
  const appearance = APPEARANCES[status === 'failed' ? 'failed' : side];

  return (
    <View style={[styles.bubble, styles[side], status === 'failed' && styles.failed]}>
      {!!author && (
        <Text variant="secondaryBold" color={isOwn ? appearance.meta : 'action'}>
          {author}
        </Text>
      )}
      <Text selectable color={appearance.text}>
        {body}
      </Text>
      <Row gap={spacing.xs} style={styles.meta}>
        <Text variant="caption" color={appearance.meta}>
          {isUnsent ? t(`common.message.${status}`) : time}
        </Text>
        {status && (
          <View
            accessible
            role="img"
            aria-hidden={isUnsent}
            aria-label={t(`common.message.${status}`)}
          >
            <Icon icon={STATUS_ICONS[status]} size={14} color={appearance.meta} />
          </View>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    gap: 2,
    paddingHorizontal: spacing.md + 1,
    paddingVertical: spacing.sm + 1,
    borderRadius: radius.card - 2,
  },
  own: { alignSelf: 'flex-end', borderBottomEndRadius: 5, backgroundColor: colors.action },
  other: { alignSelf: 'flex-start', borderBottomStartRadius: 5, backgroundColor: colors.card },
  failed: { backgroundColor: colors.failedTint },
  meta: { alignSelf: 'flex-end' },
});
