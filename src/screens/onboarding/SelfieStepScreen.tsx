import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoFrame } from '../../components/application/PhotoFrame';
import { StepScreen } from '../../components/application/StepScreen';
import { UploadStatus } from '../../components/application/UploadStatus';
import { useOpenNextStep } from '../../components/application/useApplicationSteps';
import { useChoosePhoto, useDraftPhotoSource } from '../../components/application/useDraftPhoto';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { usePermission } from '../../hooks/usePermission';
import { usePlatform } from '../../services/PlatformContext';
import { colors, radius, spacing } from '../../themes';

const TIPS = [
  { key: 'light', icon: Sun, tone: 'pending' },
  { key: 'face', icon: ScanFace, tone: 'accent' },
  { key: 'privacy', icon: Lock, tone: 'success' },
] as const;

export function SelfieStepScreen() {
  const { t } = useTranslation();
  const { camera, links } = usePlatform();
  const permission = usePermission(camera);
  const source = useDraftPhotoSource('selfie');
  const choosePhoto = useChoosePhoto('selfie');
  const openNextStep = useOpenNextStep();
  const isRefused = permission.status === 'denied' || permission.status === 'blocked';

  async function takeSelfie() {
    if (await permission.request()) {
      await choosePhoto();
    }
  }

  const footer = source ? (
    <Row>
      <Button grow variant="secondary" label={t('onboarding.selfie.retake')} onPress={takeSelfie} />
      <Button grow label={t('common.continue')} onPress={openNextStep} />
    </Row>
  ) : (
    <Button icon={Camera} label={t('onboarding.selfie.take')} onPress={takeSelfie} />
  );

  return (
    <StepScreen step="ApplicationSelfie" footer={footer}>
      {isRefused && (
        <>
          <Banner
            tone="failed"
            icon={CameraOff}
            title={t('onboarding.selfie.deniedTitle')}
            message={t('onboarding.selfie.deniedMessage')}
          />
          <Button
            variant="secondary"
            icon={Settings}
            label={t('onboarding.selfie.openSettings')}
            onPress={links.openSettings}
          />
        </>
      )}
      <PhotoFrame
        label={t('onboarding.sections.selfie')}
        source={source}
        icon={isRefused ? CameraOff : ScanFace}
        iconSize={72}
        style={[styles.selfie, !source && styles.empty]}
      />
      <UploadStatus kind="selfie" />
      <ListCard>
        {TIPS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`onboarding.selfie.${key}.title`)}
            subtitle={t(`onboarding.selfie.${key}.detail`)}
          />
        ))}
      </ListCard>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  selfie: {
    width: 200,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radius.full,
  },
  empty: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.action,
    backgroundColor: colors.actionSurface,
  },
});
