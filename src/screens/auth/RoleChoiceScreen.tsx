import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { setServerError } from '../../api/errorMessage';
import { useUpdateMeMutation } from '../../api/me';
import { RoleOptions } from '../../components/auth/RoleOptions';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { FieldError } from '../../components/FieldError';
import { FormTextField } from '../../components/FormTextField';
import { HelpButton } from '../../components/help/HelpButton';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSignOut } from '../../hooks/useSignOut';
import { setOnboardingRequested } from '../../navigation/useOnboardingRedirect';
import { useUser } from '../../store/serverStateStore';
import type { TranslationKey } from '../../translations';
import { nameSchema } from '../../utils/typedInput';

const formSchema = z.object({
  activeRole: z.enum(['passenger', 'captain']),
  name: nameSchema,
  isDeclared: z.boolean().refine(Boolean, 'auth.role.declarationRequired' satisfies TranslationKey),
});

export function RoleChoiceScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const updateMe = useUpdateMeMutation();
  const { signOut, isPending: isSigningOut } = useSignOut();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { activeRole: 'passenger' as const, name: user.name, isDeclared: false },
  });

  const submit = form.handleSubmit(({ activeRole, name }) => {
    setOnboardingRequested(activeRole === 'captain');
    updateMe.mutate(
      { activeRole, name, genderDeclared: 'female' },
      { onError: (error) => setServerError(form, error) },
    );
  });

  return (
    <Screen
      gradient
      hideBack
      leading={<Logo />}
      trailing={
        <Row>
          <Button
            variant="secondary"
            compact
            label={t('auth.role.otherNumber')}
            pending={isSigningOut}
            onPress={signOut}
          />
          <HelpButton />
        </Row>
      }
      footer={
        <>
          <Controller
            control={form.control}
            name="isDeclared"
            render={({ field }) => (
              <Checkbox
                label={t('auth.role.declaration')}
                checked={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FieldError message={form.formState.errors.isDeclared?.message} />
          <FieldError message={form.formState.errors.root?.server?.message} />
          <Button label={t('common.continue')} pending={updateMe.isPending} onPress={submit} />
        </>
      }
    >
      <Text role="heading" variant="screenTitle">
        {t('auth.role.title')}
      </Text>
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.role.name')}
        hint={t('auth.role.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Text variant="label">{t('auth.role.subtitle')}</Text>
      <Controller
        control={form.control}
        name="activeRole"
        render={({ field }) => <RoleOptions value={field.value} onChange={field.onChange} />}
      />
    </Screen>
  );
}
