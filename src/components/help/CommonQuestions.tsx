import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConfig } from '../../api/config';
import type { Config, ServerState } from '../../api/types';
import { useServerState } from '../../store/serverStateStore';
import { spacing } from '../../themes';
import { formatDistance, formatDuration, formatMoney } from '../../utils/format';
import { ListCard } from '../Card';
import { Icon } from '../Icon';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const QUESTIONS = {
  signedOut: ['noCode', 'womenOnly', 'fare', 'captainChecks', 'privacy'],
  passenger: ['fare', 'captainChecks', 'lostItem', 'noOffers', 'womenOnly', 'privacy'],
  captain: ['commission', 'goingOnline', 'topup', 'noShow', 'unpaid', 'womenOnly', 'privacy'],
  suspended: ['suspension', 'womenOnly', 'privacy'],
} as const;

function selectAudience({ user }: ServerState) {
  if (user.suspensionReason !== undefined) {
    return 'suspended';
  }
  return user.activeRole === 'captain' ? 'captain' : 'passenger';
}

function formatFigures({ fareRates: { car, rickshaw }, ...config }: Config) {
  return {
    carBase: formatMoney(car.base),
    carPerKm: formatMoney(car.perKm),
    carPerMinute: formatMoney(car.perMinute),
    carMinimum: formatMoney(car.minimum),
    rickshawBase: formatMoney(rickshaw.base),
    rickshawMinimum: formatMoney(rickshaw.minimum),
    commissionPercent: config.commissionPercent,
    minimumBalance: formatMoney(config.minimumBalance),
    minimumTopup: formatMoney(config.minimumTopup),
    maximumTopup: formatMoney(config.maximumTopup),
    minimumCaptainAge: config.minimumCaptainAge,
    matchRadius: formatDistance(config.matchRadiusM),
    requestDuration: formatDuration(config.requestDurationS),
    noShowWait: formatDuration(config.noShowWaitS),
  };
}

export function CommonQuestions() {
  const { t } = useTranslation();
  const config = useConfig();
  const audience = useServerState(selectAudience) ?? 'signedOut';
  const questions = QUESTIONS[audience]
    .map((name) => ({
      question: t(`help.questions.${name}.question`),
      answer: t(`help.questions.${name}.answer`, { ...(config && formatFigures(config)) }),
    }))
    // Until the first /config response, an answer that quotes its figures has unfilled placeholders.
    .filter(({ answer }) => !answer.includes('{{'));

  return (
    <>
      <SectionLabel label={t('help.commonQuestions')} />
      <ListCard>
        {questions.map((entry) => (
          <Question key={entry.question} {...entry} />
        ))}
      </ListCard>
    </>
  );
}

function Question({ question, answer }: { question: string; answer: string }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
        <Text variant="label" style={styles.question}>
          {question}
        </Text>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} color="placeholder" />
      </Touchable>
      {isOpen && (
        <Text color="textSecondary" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  question: { flex: 1 },
  answer: { marginBottom: spacing.card },
});
