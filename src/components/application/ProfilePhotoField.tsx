import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes';
import { Button } from '../Button';
import { Card } from '../Card';
import { FieldError } from '../FieldError';
import { Row } from '../Row';
import { Text } from '../Text';
import { PhotoFrame } from './PhotoFrame';
import { UploadStatus } from './UploadStatus';
import { useChoosePhoto, useDraftPhotoSource } from './useDraftPhoto';

/** `missingMessage` shows until she has chosen a photo. */
export function ProfilePhotoField({ missingMessage }: { missingMessage?: string }) {
  const { t } = useTranslation();
  const source = useDraftPhotoSource('photo');
  const choosePhoto = useChoosePhoto('photo');

  return (
    <Card>
      <Row gap={spacing.card}>
        <PhotoFrame label={t('onboarding.sections.photo')} source={source} style={styles.photo} />
        <View style={styles.controls}>
          <Text variant="secondary" color="textSecondary">
            {t('onboarding.profile.photoHint')}
          </Text>
          <Button
            variant="secondary"
            compact
            icon={ImagePlus}
            label={t(source ? 'onboarding.profile.changePhoto' : 'onboarding.profile.choosePhoto')}
            onPress={choosePhoto}
          />
        </View>
      </Row>
      <UploadStatus kind="photo" />
      {!source && <FieldError message={missingMessage} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 96 },
  controls: { flex: 1, gap: spacing.sm },
});
