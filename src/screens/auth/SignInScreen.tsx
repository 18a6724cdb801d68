import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhoneForm } from '../../components/auth/PhoneForm';
import { SignInArtwork } from '../../components/auth/SignInArtwork';
import { Button } from '../../components/Button';
import { SupportButtons } from '../../components/help/SupportButtons';
import { LanguageButton } from '../../components/LanguageButton';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { clearCodeEntry, hasLiveCodeEntry } from '../../store/signInStore';
import { spacing } from '../../themes';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (hasLiveCodeEntry()) {
      navigation.navigate('CodeEntry');
    } else {
      clearCodeEntry();
    }
  }, [navigation]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
          <SignInArtwork />
          <Row spread>
            <Logo showName />
            <LanguageButton />
          </Row>
        </View>
        <View style={styles.form}>
          <Text role="heading" variant="screenTitle">
            {t('auth.signIn.title')}
          </Text>
          <Text color="textSecondary">{t('auth.signIn.subtitle')}</Text>
          <PhoneForm onCodeRequested={() => navigation.navigate('CodeEntry')} />
        </View>
        <View style={styles.support}>
          <Row gap={0} style={styles.supportHeading}>
            <Text variant="secondary" color="textSecondary" style={styles.supportText}>
              {t('auth.signIn.needHelp')}
            </Text>
            <Button
              variant="text"
              compact
              label={t('auth.signIn.moreHelp')}
              onPress={() => navigation.navigate('HelpCenter')}
            />
          </Row>
          <SupportButtons />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  header: { flexGrow: 5, minHeight: 190, maxHeight: 330, paddingHorizontal: spacing.screen },
  form: { gap: spacing.md, paddingHorizontal: spacing.screen },
  support: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
  supportHeading: { justifyContent: 'center' },
  supportText: { flexShrink: 1 },
});
