import Banknote from 'lucide-react-native/icons/banknote';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas, Trip } from '../../api/types';
import { enqueueOutboxItem } from '../../realtime/outbox';
import { formatMoney } from '../../utils/format';
import { getFirstName } from '../../utils/text';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { useBlockTapsOnChange } from '../TapShield';

/** Queues the captain's next stage, so that it works the same with and without a network. */
export function StageButton({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'start' | 'cash' | 'unpaid'>();
  const name = getFirstName(trip.passenger.name);
  const amount = formatMoney(trip.fare);
  const closeDialog = () => setDialog(undefined);
  useBlockTapsOnChange(trip.status);

  function queueStage(input: Schemas['StageInput']) {
    closeDialog();
    enqueueOutboxItem({ kind: 'stage', tripId: trip.id, input });
  }

  if (trip.status === 'heading') {
    return (
      <Button label={t('trip.captain.arrive')} onPress={() => queueStage({ status: 'arrived' })} />
    );
  }
  if (trip.status === 'arrived') {
    return (
      <>
        <Button label={t('trip.start.action')} onPress={() => setDialog('start')} />
        <Dialog
          visible={dialog === 'start'}
          onClose={closeDialog}
          icon={ShieldCheck}
          tone="success"
          title={t('trip.start.title', { name })}
          message={t('trip.start.message', { code: trip.code })}
        >
          <Button
            label={t('trip.start.confirm')}
            onPress={() => queueStage({ status: 'on_trip' })}
          />
          <Button variant="secondary" label={t('trip.notYet')} onPress={closeDialog} />
        </Dialog>
      </>
    );
  }
  return (
    <>
      <Button label={t('trip.cash.action')} onPress={() => setDialog('cash')} />
      {/* One position in the tree keeps one modal: iOS cannot present while another is closing. */}
      {dialog === 'cash' ? (
        <Dialog
          visible
          onClose={closeDialog}
          icon={Banknote}
          tone="success"
          title={t('trip.cash.title', { amount })}
          message={t('trip.cash.message', { name })}
        >
          <Button
            label={t('trip.cash.confirm')}
            onPress={() => queueStage({ status: 'completed', cashCollected: true })}
          />
          <Button variant="secondary" label={t('trip.notYet')} onPress={closeDialog} />
          <Button
            variant="dangerText"
            label={t('trip.unpaid.action')}
            onPress={() => setDialog('unpaid')}
          />
        </Dialog>
      ) : dialog === 'unpaid' ? (
        <Dialog
          visible
          onClose={closeDialog}
          icon={Flag}
          tone="failed"
          title={t('trip.unpaid.title', { amount })}
          message={t('trip.unpaid.message')}
        >
          <Button
            variant="danger"
            label={t('trip.unpaid.confirm')}
            onPress={() => queueStage({ status: 'completed', cashCollected: false })}
          />
          <Button variant="secondary" label={t('common.back')} onPress={() => setDialog('cash')} />
        </Dialog>
      ) : null}
    </>
  );
}
