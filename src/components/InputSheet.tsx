import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from './Button';
import { FormTextField } from './FormTextField';
import { ModalSheet } from './ModalSheet';
import type { TextFieldProps } from './TextField';

type InputSheetProps<Value> = {
  title: string;
  subtitle: string;
  submitLabel?: string;
  initialText: string;
  schema: z.ZodType<Value, string>;
  field: Omit<TextFieldProps, 'value'>;
  onSubmit: (value: Value) => void;
  onClose: () => void;
};

/** Edits one value. Mount it to open it; it closes itself after a valid submission. */
export function InputSheet<Value>(props: InputSheetProps<Value>) {
  const { title, subtitle, submitLabel, initialText, schema, field, onSubmit, onClose } = props;
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { text: initialText },
    resolver: zodResolver(
      z.object({ text: schema }).transform((values) => values as { text: Value }),
    ),
  });
  const submit = handleSubmit(({ text }) => {
    onSubmit(text);
    onClose();
  });

  return (
    <ModalSheet
      visible
      onClose={onClose}
      title={title}
      subtitle={subtitle}
      footer={<Button label={submitLabel ?? t('common.done')} onPress={submit} />}
    >
      <FormTextField
        {...field}
        control={control}
        name="text"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </ModalSheet>
  );
}
