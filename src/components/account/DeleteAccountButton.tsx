import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessage';
import { useDeleteMeMutation } from '../../api/me';
import { useServerState, useUser } from '../../store/serverStateStore';
import { spacing } from '../../themes';
import { formatMoney } from '../../utils/format';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { FieldError } from '../FieldError';
import { Text } from '../Text';
import { showToast } from '../Toast';

/** Deletes the account after a dialog that states what is erased and what remains. */
export function DeleteAccountButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, reset, isPending, error } = useDeleteMeMutation(() =>
    showToast(t('account.delete.done')),
  );

  function closeDialog() {
    if (!isPending) {
      setIsOpen(false);
      reset();
    }
  }

  return (
    <>
      <Button
        variant="dangerText"
        label={t('account.delete.action')}
        onPress={() => setIsOpen(true)}
      />
      <Dialog visible={isOpen} title={t('account.delete.title')} onClose={closeDialog}>
        <DeletionPolicy />
        <FieldError message={error ? getErrorMessage(error) : undefined} />
        <Button
          variant="danger"
          label={t('account.delete.confirm')}
          pending={isPending}
          onPress={mutate}
        />
        <Button variant="secondary" label={t('account.delete.keep')} onPress={closeDialog} />
      </Dialog>
    </>
  );
}

function DeletionPolicy() {
  const { t } = useTranslation();
  const isSuspended = useUser().suspensionReason !== undefined;
  const balance = useServerState((state) => state.captain?.balance) ?? 0;

  return (
    <View style={styles.policy}>
      {balance !== 0 && (
        <Banner
          icon={Wallet}
          title={t('account.delete.balance', { amount: formatMoney(balance) })}
          message={t(balance > 0 ? 'account.delete.balanceLost' : 'account.delete.balanceOwed')}
        />
      )}
      <Text>{t('account.delete.erased')}</Text>
      <Text variant="secondary" color="textSecondary">
        {`${t('account.delete.kept')} ${t('account.delete.safetyReport')}`}
      </Text>
      {isSuspended && <Banner tone="failed" message={t('account.delete.suspension')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  policy: { gap: spacing.md, paddingBottom: spacing.sm },
});
