import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBonusesQuery } from '../../api/bonuses';
import { BonusCard } from '../../components/bonuses/BonusCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { ProfileButton } from '../../components/ProfileButton';
import { TabScreen } from '../../components/TabScreen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../themes';

export function BonusesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bonusesQuery = useBonusesQuery();

  return (
    <TabScreen title={t('bonuses.title')} trailing={<ProfileButton />} scroll={false}>
      <PaginatedList
        query={bonusesQuery}
        renderItem={({ item }) => (
          <BonusCard
            bonus={item}
            onPress={() => navigation.navigate('BonusForm', { bonus: item })}
          />
        )}
        emptyState={
          <EmptyState
            icon={Gift}
            tone="accent"
            title={t('bonuses.empty.title')}
            message={t('bonuses.empty.message')}
          />
        }
      />
      <Button
        icon={Plus}
        label={t('bonuses.create')}
        onPress={() => navigation.navigate('BonusForm')}
        style={styles.create}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  create: { marginHorizontal: spacing.screen, marginVertical: spacing.md },
});
