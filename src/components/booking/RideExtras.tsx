import Banknote from 'lucide-react-native/icons/banknote';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { setPickupNote, useBookingDraftStore } from '../../store/bookingDraftStore';
import { sizes, spacing } from '../../themes';
import { createOptionalTextSchema } from '../../utils/typedInput';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { InputSheet } from '../InputSheet';

const MAX_NOTE_LENGTH = 120;

/** The payment method and the pickup note. */
export function RideExtras() {
  const { t } = useTranslation();
  const note = useBookingDraftStore((draft) => draft.pickupNote);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Row spread gap={spacing.lg} style={styles.extras}>
      <Row>
        <Icon icon={Banknote} size={18} color="textSecondary" />
        <Text variant="secondary" color="textSecondary">
          {t('booking.fare.cash')}
        </Text>
      </Row>
      <Touchable
        aria-label={note ? t('booking.note.edit', { note }) : t('booking.note.add')}
        onPress={() => setIsEditing(true)}
        style={styles.noteButton}
      >
        <Icon icon={PenLine} size={16} color="action" />
        <Text variant="secondaryBold" color="action" numberOfLines={1} style={styles.note}>
          {note || t('booking.note.add')}
        </Text>
      </Touchable>
      {isEditing && (
        <InputSheet
          title={t('booking.note.title')}
          subtitle={t('booking.note.hint')}
          initialText={note}
          schema={createOptionalTextSchema(MAX_NOTE_LENGTH)}
          field={{
            label: t('booking.note.title'),
            hideLabel: true,
            placeholder: t('booking.note.placeholder'),
            maxCodePoints: MAX_NOTE_LENGTH,
          }}
          onSubmit={setPickupNote}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  extras: { marginVertical: -spacing.sm, paddingHorizontal: spacing.xs },
  noteButton: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  note: { flexShrink: 1 },
});
