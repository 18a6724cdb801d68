import type { LucideIcon } from 'lucide-react-native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { useSupportContacts } from '../api/config';
import { confirmAction } from '../components/ConfirmDialog';
import { showToast } from '../components/Toast';
import { usePlatform } from '../services/PlatformContext';
import { formatPhone, formatTripReference } from '../utils/format';

/** What a WhatsApp draft refers to. */
type SupportSubject = { tripId: string } | { reportReference: string };

/** Calls and WhatsApp messages. If the phone cannot open a link, a dialog shows the number. */
export function useSupportActions() {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const { helplinePhone, whatsappPhone } = useSupportContacts();

  async function offerNumber(phone: string, message: string, icon: LucideIcon) {
    const shouldCopy = await confirmAction({
      title: formatPhone(phone),
      icon,
      message,
      confirmLabel: t('help.fallback.copy'),
      cancelLabel: t('common.close'),
    });
    if (shouldCopy) {
      await links.copyText(phone);
      showToast(t('help.fallback.copied'));
    }
  }

  function getDraft(subject?: SupportSubject) {
    if (!subject) {
      return t('help.whatsapp.general');
    }
    return 'tripId' in subject
      ? t('help.whatsapp.trip', { reference: formatTripReference(subject.tripId) })
      : t('help.whatsapp.report', { reference: subject.reportReference });
  }

  function dialPhone(phone: string) {
    links.dialPhone(phone).catch(() => offerNumber(phone, t('help.fallback.callFailed'), Phone));
  }

  function messageSupport(subject?: SupportSubject) {
    const digits = whatsappPhone.replace(/\D/g, '');
    links
      .openBrowser(`https://wa.me/${digits}?text=${encodeURIComponent(getDraft(subject))}`)
      .catch(() => offerNumber(whatsappPhone, t('help.fallback.whatsappFailed'), MessageCircle));
  }

  return { dialPhone, messageSupport, callHelpline: () => dialPhone(helplinePhone) };
}
