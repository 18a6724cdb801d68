import type { ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ApplicationDetails } from '../../api/application';
import type { Schemas } from '../../api/types';
import { spacing } from '../../themes';
import { formatCnic, getAge } from '../../utils/applicationInput';
import { formatDate } from '../../utils/dates';
import { Button } from '../Button';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { ListRow } from '../ListRow';
import { Plate } from '../Plate';
import { Row } from '../Row';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { VehicleArtwork } from '../VehicleArtwork';
import { PhotoFrame } from './PhotoFrame';

type Section = 'photo' | 'selfie' | 'details' | 'vehicle';

type CardHeaderProps = { section: Section; onChange?: () => void };

function CardHeader({ section, onChange }: CardHeaderProps) {
  const { t } = useTranslation();

  return (
    <Row spread>
      <SectionLabel label={t(`onboarding.sections.${section}`)} />
      {onChange && <ChangeButton section={section} onChange={onChange} style={styles.change} />}
    </Row>
  );
}

type ChangeButtonProps = Required<CardHeaderProps> & { style: StyleProp<ViewStyle> };

function ChangeButton({ section, onChange, style }: ChangeButtonProps) {
  const { t } = useTranslation();

  return (
    <Button
      variant="text"
      compact
      label={t('onboarding.change.label')}
      accessibilityLabel={t(`onboarding.change.${section}`)}
      onPress={onChange}
      style={style}
    />
  );
}

type PhotosCardProps = Record<Schemas['UploadKind'], ImageSource | undefined> & {
  onChange: (kind: Schemas['UploadKind']) => void;
  children?: ReactNode;
};

export function PhotosCard({ onChange, children, ...sources }: PhotosCardProps) {
  const { t } = useTranslation();

  return (
    <Card>
      <Row gap={spacing.md}>
        {(['photo', 'selfie'] as const).map((kind) => (
          <View key={kind} style={styles.photo}>
            <SectionLabel label={t(`onboarding.sections.${kind}`)} />
            <PhotoFrame label={t(`onboarding.sections.${kind}`)} source={sources[kind]} />
            <ChangeButton
              section={kind}
              onChange={() => onChange(kind)}
              style={styles.underPhoto}
            />
          </View>
        ))}
      </Row>
      {children}
    </Card>
  );
}

type DetailsCardProps = {
  details: Omit<ApplicationDetails, 'vehicle'>;
  onChange?: () => void;
  children?: ReactNode;
};

export function DetailsCard({
  details: { name, cnic, dob },
  onChange,
  children,
}: DetailsCardProps) {
  const { t } = useTranslation();

  return (
    <Card>
      <CardHeader section="details" onChange={onChange} />
      <DetailRow label={t('onboarding.details.name')} value={name} />
      <DetailRow label={t('onboarding.details.cnic')} value={formatCnic(cnic)} isFigure />
      <DetailRow label={t('onboarding.details.dob')} value={formatDate(dob)} />
      <DetailRow
        label={t('onboarding.details.age')}
        value={t('onboarding.details.years', { age: getAge(dob) })}
      />
      {children}
    </Card>
  );
}

type VehicleCardProps = { vehicle: Schemas['Vehicle']; onChange?: () => void };

export function VehicleCard({ vehicle, onChange }: VehicleCardProps) {
  const { t } = useTranslation();

  return (
    <Card>
      <CardHeader section="vehicle" onChange={onChange} />
      <ListRow
        flush
        leading={<VehicleArtwork type={vehicle.type} width={76} />}
        title={`${vehicle.make} ${vehicle.model}`}
        subtitle={`${t(`common.vehicle.${vehicle.type}`)} · ${vehicle.colour} · ${vehicle.year}`}
      />
      <Row spread>
        <Text color="textSecondary">{t('onboarding.vehicle.plate')}</Text>
        <Plate plate={vehicle.plate} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The margins keep the touch target from making the card taller.
  change: { marginVertical: -spacing.card, marginEnd: -spacing.md },
  underPhoto: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  photo: { flex: 1, gap: spacing.sm },
});
