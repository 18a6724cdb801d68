import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, sizes } from '../themes';
import { countCodePoints } from '../utils/text';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { TextField } from './TextField';

type MessageComposerProps = {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Receives the trimmed text. The caller clears `value` once the text is safe. */
  onSend: (text: string) => void;
  maxCodePoints: number;
  pending?: boolean;
  error?: string;
};

const COUNTER_THRESHOLD = 0.8;

export function MessageComposer({
  label,
  value,
  onChangeText,
  onSend,
  maxCodePoints,
  pending,
  error,
}: MessageComposerProps) {
  const { t } = useTranslation();
  const text = value.trim();
  const length = countCodePoints(text);
  const isTooLong = length > maxCodePoints;

  return (
    <Row style={styles.composer}>
      <TextField
        label={label}
        hideLabel
        placeholder={label}
        multiline
        minHeight={sizes.button}
        value={value}
        onChangeText={onChangeText}
        maxCodePoints={length > maxCodePoints * COUNTER_THRESHOLD ? maxCodePoints : undefined}
        error={isTooLong ? t('common.validation.tooLong') : error}
        style={styles.field}
      />
      <IconButton
        icon={SendHorizontal}
        variant="primary"
        label={t('common.send')}
        disabled={length === 0 || isTooLong || pending}
        onPress={() => onSend(text)}
        style={styles.send}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  composer: { alignItems: 'flex-end' },
  field: { flex: 1 },
  send: { width: sizes.button, height: sizes.button, borderRadius: radius.button },
});
