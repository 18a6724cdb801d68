import { zodResolver } from '@hookform/resolvers/zod';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSendCodeMutation } from '../../api/auth';
import { useSignInChannels } from '../../api/config';
import { setServerError } from '../../api/errorMessage';
import type { Schemas } from '../../api/types';
import { phoneSchema } from '../../utils/typedInput';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { FormTextField } from '../FormTextField';
import { SegmentedControl } from '../SegmentedControl';

export const CHANNEL_ICONS = { sms: MessageSquareText, whatsapp: MessageCircle };

const formSchema = z.object({ phone: phoneSchema });

export function PhoneForm({ onCodeRequested }: { onCodeRequested: () => void }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { phone: '' } });
  const sendCode = useSendCodeMutation();
  const channels = useSignInChannels();
  const [chosenChannel, setChosenChannel] = useState<Schemas['Channel']>();
  const channel = chosenChannel ?? channels[0] ?? 'sms';

  const submit = form.handleSubmit(({ phone }) =>
    sendCode.mutate(
      { phone, channel },
      { onSuccess: onCodeRequested, onError: (error) => setServerError(form, error) },
    ),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="phone"
        label={t('auth.signIn.phone')}
        hideLabel
        figures
        prefix="+92"
        placeholder="300 1234567"
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="send"
        onSubmitEditing={sendCode.isPending ? undefined : () => submit()}
      />
      {channels.length > 1 && (
        <SegmentedControl
          label={t('auth.signIn.channel')}
          options={channels.map((value) => ({
            value,
            label: t(`auth.channels.${value}`),
            icon: CHANNEL_ICONS[value],
          }))}
          value={channel}
          onChange={setChosenChannel}
        />
      )}
      <FieldError message={form.formState.errors.root?.server?.message} />
      <Button label={t('auth.signIn.submit')} pending={sendCode.isPending} onPress={submit} />
    </>
  );
}
