import { zodResolver } from '@hookform/resolvers/zod';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { setServerError } from '../../api/errorMessage';
import { useAdjustWalletMutation } from '../../api/reviewUsers';
import type { Schemas } from '../../api/types';
import { useSubmissionId } from '../../api/useSubmissionId';
import type { TranslationKey } from '../../translations';
import { formatMoney } from '../../utils/format';
import { amountSchema } from '../../utils/typedInput';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { FieldError } from '../FieldError';
import { FormTextField } from '../FormTextField';
import { SegmentedControl } from '../SegmentedControl';
import { MAX_REASON_LENGTH, reasonSchema } from './ReasonDialog';

const MAX_ADJUSTMENT = 25_000;

const adjustmentSchema = reasonSchema.extend({
  direction: z.enum(['credit', 'debit']),
  amount: amountSchema.refine(
    (amount) => amount >= 1 && amount <= MAX_ADJUSTMENT,
    'review.wallet.amountOutOfRange' satisfies TranslationKey,
  ),
});

type WalletAdjustmentDialogProps = {
  visible: boolean;
  party: Schemas['ReviewParty'];
  reportId: string;
  onClose: () => void;
};

export function WalletAdjustmentDialog({
  visible,
  party,
  reportId,
  onClose,
}: WalletAdjustmentDialogProps) {
  const { t } = useTranslation();
  const adjustWallet = useAdjustWalletMutation(party.id);
  // The id changes only after a response, so a retry after a timeout cannot pay twice.
  const { getSubmissionId, resetSubmissionId } = useSubmissionId();
  const form = useForm({
    resolver: zodResolver(adjustmentSchema),
    defaultValues: { direction: 'credit' as const, amount: '', reason: '' },
  });
  const directionField = useController({ control: form.control, name: 'direction' }).field;
  const { errors, isSubmitting } = form.formState;

  const submitAdjustment = form.handleSubmit(async ({ direction, amount, reason }) => {
    try {
      await adjustWallet.mutateAsync({
        id: getSubmissionId(),
        amount: direction === 'credit' ? amount : -amount,
        reason,
        reportId,
      });
      resetSubmissionId();
      onClose();
      form.reset();
    } catch (error) {
      setServerError(form, error);
    }
  });

  return (
    <Dialog
      visible={visible}
      title={t('review.wallet.action')}
      message={t('review.wallet.message', {
        name: party.name,
        amount: formatMoney(party.balance ?? 0),
      })}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('review.wallet.direction')}
        value={directionField.value}
        onChange={directionField.onChange}
        options={[
          { value: 'credit', label: t('review.wallet.credit'), icon: Plus },
          { value: 'debit', label: t('review.wallet.debit'), icon: Minus },
        ]}
      />
      <FormTextField
        control={form.control}
        name="amount"
        label={t('review.wallet.amount')}
        prefix="Rs"
        figures
        inputMode="numeric"
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('review.reason.label')}
        multiline
        minHeight={64}
        maxCodePoints={MAX_REASON_LENGTH}
      />
      <FieldError message={errors.root?.server?.message} />
      <Button
        label={t('review.wallet.confirm')}
        pending={isSubmitting}
        onPress={submitAdjustment}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
