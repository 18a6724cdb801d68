import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { setServerError } from '../../api/errorMessage';
import { useUpdateMeMutation } from '../../api/me';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useUser } from '../../store/serverStateStore';
import { nameSchema } from '../../utils/typedInput';

const formSchema = z.object({ name: nameSchema });

export function EditNameScreen() {
  const { t } = useTranslation();
  const { name } = useUser();
  const updateMe = useUpdateMeMutation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name } });
  const closeScreen = useDiscardGuard(form.formState.isDirty);

  const saveName = form.handleSubmit((values) =>
    updateMe.mutate(values, {
      onSuccess: () => closeScreen(),
      onError: (error) => setServerError(form, error),
    }),
  );

  return (
    <Screen
      title={t('account.editName.title')}
      footer={<Button label={t('common.save')} pending={updateMe.isPending} onPress={saveName} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.role.name')}
        hint={t('auth.role.nameHint')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={saveName}
      />
      <FieldError message={form.formState.errors.root?.server?.message} />
    </Screen>
  );
}
