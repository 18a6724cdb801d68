import { useTranslation } from 'react-i18next';

import { formatMoney } from '../utils/format';
import { amountSchema } from '../utils/typedInput';
import { InputSheet } from './InputSheet';

type AmountSheetProps = {
  title: string;
  subtitle: string;
  submitLabel?: string;
  initialAmount: number;
  minimum: number;
  maximum: number;
  onSubmit: (amount: number) => void;
  onClose: () => void;
};

/** Asks for a fare within a range. Mount it to open it. */
export function AmountSheet({ initialAmount, minimum, maximum, ...sheet }: AmountSheetProps) {
  const { t } = useTranslation();
  const range = { minimum: formatMoney(minimum), maximum: formatMoney(maximum) };

  return (
    <InputSheet
      {...sheet}
      initialText={String(initialAmount)}
      schema={amountSchema.refine(
        (amount) => amount >= minimum && amount <= maximum,
        t('booking.fare.range', range),
      )}
      field={{
        label: t('booking.fare.amountLabel'),
        prefix: 'Rs',
        figures: true,
        inputMode: 'numeric',
        selectTextOnFocus: true,
      }}
    />
  );
}
