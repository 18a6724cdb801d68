import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CodeForm } from '../../components/auth/CodeForm';
import { Button } from '../../components/Button';
import { SupportButtons } from '../../components/help/SupportButtons';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { clearCodeEntry, useSignInStore } from '../../store/signInStore';
import { spacing } from '../../themes';
import { formatPhone } from '../../utils/format';

export function CodeEntryScreen({ navigation }: ScreenProps<'CodeEntry'>) {
  const { t } = useTranslation();
  const entry = useSignInStore((state) => state.codeEntry);

  useEffect(() => navigation.addListener('beforeRemove', clearCodeEntry), [navigation]);

  if (!entry) {
    return null;
  }
  const phone = formatPhone(entry.phone);
  const channel = t(`auth.channels.${entry.channel}`);

  return (
    <Screen
      gradient
      trailing={
        <Button
          variant="secondary"
          compact
          label={t('auth.code.changeNumber')}
          onPress={navigation.goBack}
        />
      }
    >
      <View style={styles.heading}>
        <Text role="heading" variant="screenTitle">
          {t('auth.code.title')}
        </Text>
        <Text color="textSecondary">
          {entry.isSent
            ? t('auth.code.sent', { phone, channel })
            : t('auth.code.notSent', { phone })}
        </Text>
      </View>
      <CodeForm entry={entry} />
      <View style={styles.support}>
        <Text variant="secondary" color="textSecondary" centered>
          {t('auth.code.warning')}
        </Text>
        <SupportButtons />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginBottom: spacing.sm },
  support: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md, paddingTop: spacing.md },
});
