import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { setServerError } from '../../api/errorMessage';
import type { Config } from '../../api/types';
import { useSubmissionId } from '../../api/useSubmissionId';
import { useCreateTopupMutation } from '../../api/wallet';
import { useUser } from '../../store/serverStateStore';
import { useTopupDraftStore } from '../../store/topupDraftStore';
import { formatPhone } from '../../utils/format';
import { createTopupSchema } from './topupSchema';

const DEFAULT_AMOUNT = '1000';

export function useTopupForm(config: Config, onCreated: (transactionId: string) => void) {
  const user = useUser();
  const draft = useTopupDraftStore((store) => store.draft);
  const mutation = useCreateTopupMutation();
  const { getSubmissionId } = useSubmissionId();
  const form = useForm({
    resolver: zodResolver(createTopupSchema(config)),
    defaultValues: draft ?? {
      amount: DEFAULT_AMOUNT,
      provider: config.walletProviders[0] ?? 'jazzcash',
      phone: formatPhone(user.phone),
      cnicLast6: '',
    },
  });

  const submit = form.handleSubmit((input) => {
    useTopupDraftStore.setState({ draft: form.getValues() });
    mutation.mutate(
      { ...input, id: getSubmissionId(input) },
      {
        onSuccess: (topup) => onCreated(topup.id),
        onError: (error) => setServerError(form, error),
      },
    );
  });

  return { form, submit, isPending: mutation.isPending };
}
