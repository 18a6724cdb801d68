import { zodResolver } from '@hookform/resolvers/zod';
import type { LucideIcon } from 'lucide-react-native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { setServerError } from '../../api/errorMessage';
import { createTextSchema } from '../../utils/typedInput';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { FieldError } from '../FieldError';
import { FormTextField } from '../FormTextField';

export const MAX_REASON_LENGTH = 300;

export const reasonSchema = z.object({
  reason: createTextSchema(MAX_REASON_LENGTH, 'review.reason.required'),
});

type ReasonDialogProps = {
  visible: boolean;
  title: string;
  /** Says what the action does and who reads the reason. */
  message: string;
  confirmLabel: string;
  icon?: LucideIcon;
  destructive?: boolean;
  /** If it rejects, the dialog shows the error and stays open. Otherwise it closes. */
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
};

/** Asks for the reason of a reviewer action. The typed text stays until the action succeeds. */
export function ReasonDialog({
  confirmLabel,
  destructive,
  onSubmit,
  ...dialogProps
}: ReasonDialogProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: '' } });
  const { errors, isSubmitting } = form.formState;

  const submitReason = form.handleSubmit(async ({ reason }) => {
    try {
      await onSubmit(reason);
      dialogProps.onClose();
      form.reset();
    } catch (error) {
      setServerError(form, error);
    }
  });

  return (
    <Dialog {...dialogProps} tone={destructive ? 'failed' : 'success'}>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('review.reason.label')}
        multiline
        maxCodePoints={MAX_REASON_LENGTH}
      />
      <FieldError message={errors.root?.server?.message} />
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        pending={isSubmitting}
        onPress={submitReason}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={dialogProps.onClose} />
    </Dialog>
  );
}
