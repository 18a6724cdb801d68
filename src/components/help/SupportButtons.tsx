import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { useSupportActions } from '../../hooks/useSupportActions';
import { Button } from '../Button';
import { Row } from '../Row';

export function SupportButtons() {
  const { t } = useTranslation();
  const { callHelpline, messageSupport } = useSupportActions();

  return (
    <Row>
      <Button
        variant="secondary"
        compact
        grow
        icon={Phone}
        label={t('help.callHelpline')}
        onPress={callHelpline}
      />
      <Button
        variant="secondary"
        compact
        grow
        icon={MessageCircle}
        label={t('help.messageUs')}
        onPress={messageSupport}
      />
    </Row>
  );
}
