import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialogHost } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Sheet } from './Sheet';
import { SheetHeader } from './SheetHeader';

type ModalSheetProps = {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  children: ReactNode;
};

/** A sheet over a scrim. It covers toasts, so its content shows its own errors. */
export function ModalSheet({
  visible,
  onClose,
  title,
  subtitle,
  footer,
  children,
}: ModalSheetProps) {
  const { t } = useTranslation();

  return (
    <Overlay visible={visible} scrim="sheetScrim" onClose={onClose}>
      <Sheet maxHeightRatio={0.9} footer={footer} onDismiss={onClose}>
        <SheetHeader
          title={title}
          subtitle={subtitle}
          trailing={<IconButton icon={X} round label={t('common.close')} onPress={onClose} />}
        />
        {children}
      </Sheet>
      {visible && <ConfirmDialogHost />}
    </Overlay>
  );
}
