import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTransferStore } from '../../api/draftPhotos';
import { getErrorMessage } from '../../api/errorMessage';
import type { Schemas } from '../../api/types';
import { useApplicationDraftStore } from '../../store/applicationDraftStore';
import { colors, radius, spacing } from '../../themes';
import { Banner } from '../Banner';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { useStartUpload } from './useDraftPhoto';

type UploadStatusProps = { kind: Schemas['UploadKind']; hideWhenDone?: boolean };

/** The progress of a draft photo's upload, with a retry after a failure or a restart. */
export function UploadStatus({ kind, hideWhenDone }: UploadStatusProps) {
  const { t } = useTranslation();
  const photo = useApplicationDraftStore((draft) => draft[kind]);
  const transfer = useTransferStore((transfers) => transfers[kind]);
  const startUpload = useStartUpload(kind);

  if (!photo || (photo.upload && hideWhenDone)) {
    return null;
  }
  if (photo.upload) {
    return (
      <Row gap={spacing.xs} style={styles.done}>
        <Icon icon={Check} size={16} color="successText" />
        <Text variant="secondaryBold" color="successText" accessibilityLiveRegion="polite">
          {t(`onboarding.upload.done.${kind}`)}
        </Text>
      </Row>
    );
  }
  if (!transfer || transfer.error) {
    return (
      <Banner
        tone="failed"
        icon={CloudOff}
        title={t(`onboarding.upload.failed.${kind}`)}
        message={transfer ? getErrorMessage(transfer.error) : t('onboarding.upload.interrupted')}
        action={{ label: t('common.retry'), onPress: startUpload }}
      />
    );
  }
  return (
    <UploadProgress label={t(`onboarding.upload.sending.${kind}`)} progress={transfer.progress} />
  );
}

function UploadProgress({ label, progress }: { label: string; progress: number }) {
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Row spread>
        <Text variant="secondaryBold" color="textSecondary">
          {label}
        </Text>
        <Text variant="figureSmall" color="textSecondary">{`${percent}%`}</Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  done: { justifyContent: 'center' },
  progress: { gap: spacing.sm },
  track: {
    height: 5,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.track,
  },
  fill: { height: '100%', backgroundColor: colors.action },
});
