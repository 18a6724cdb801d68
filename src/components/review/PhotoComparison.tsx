import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePhotoSource } from '../../api/photos';
import type { Schemas } from '../../api/types';
import { spacing } from '../../themes';
import { PhotoFrame } from '../application/PhotoFrame';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { ModalSheet } from '../ModalSheet';
import { Row } from '../Row';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The profile photo beside the selfie. A tap shows one of them whole. */
export function PhotoComparison({ application }: { application: Schemas['Application'] }) {
  const { t } = useTranslation();
  const sources = {
    photo: usePhotoSource(application.photo.url),
    selfie: usePhotoSource(application.selfie.url),
  };
  const [enlargedKind, setEnlargedKind] = useState<Schemas['UploadKind']>();
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  function reloadPhotos() {
    setHasFailed(false);
    setAttemptCount(attemptCount + 1);
  }

  return (
    <Card>
      <Row key={attemptCount} gap={spacing.md}>
        {(['photo', 'selfie'] as const).map((kind) => (
          <Touchable
            key={kind}
            aria-label={t(`reviewCaptains.enlarge.${kind}`)}
            onPress={() => setEnlargedKind(kind)}
            style={styles.photo}
          >
            <SectionLabel label={t(`onboarding.sections.${kind}`)} />
            <PhotoFrame
              label={t(`onboarding.sections.${kind}`)}
              source={sources[kind]}
              onError={() => setHasFailed(true)}
            />
          </Touchable>
        ))}
      </Row>
      {hasFailed ? (
        <Banner
          message={t('reviewCaptains.photosFailed')}
          action={{ label: t('common.retry'), onPress: reloadPhotos }}
        />
      ) : (
        <Text variant="secondary" color="textSecondary">
          {t('reviewCaptains.compareHint')}
        </Text>
      )}
      {enlargedKind && (
        <ModalSheet
          visible
          title={t(`onboarding.sections.${enlargedKind}`)}
          onClose={() => setEnlargedKind(undefined)}
        >
          <PhotoFrame
            label={application.name}
            source={sources[enlargedKind]}
            contentFit="contain"
          />
        </ModalSheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, gap: spacing.sm },
});
