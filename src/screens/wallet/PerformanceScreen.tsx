import { useFocusEffect } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import Route from 'lucide-react-native/icons/route';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePerformanceQuery } from '../../api/performance';
import { invalidateQueries } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { BonusProgressCard } from '../../components/performance/BonusProgressCard';
import { EarningsCard } from '../../components/performance/EarningsCard';
import { FigureExplanations, WeekFigures } from '../../components/performance/WeekFigures';
import { ProfileButton } from '../../components/ProfileButton';
import { QueryView } from '../../components/QueryView';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonCards } from '../../components/Skeleton';
import { TabScreen } from '../../components/TabScreen';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function PerformanceScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const performanceQuery = usePerformanceQuery(weeksAgo);

  // The tab stays mounted, and no event announces a rating or a new bonus.
  useFocusEffect(useCallback(() => invalidateQueries(queryKeys.performance), []));

  return (
    <TabScreen
      title={t('performance.title')}
      trailing={<ProfileButton />}
      onRefresh={performanceQuery.refetch}
    >
      <EarningsCard
        weeksAgo={weeksAgo}
        performance={performanceQuery.data}
        isLoading={performanceQuery.isLoading}
        onChangeWeek={setWeeksAgo}
      />
      <QueryView query={performanceQuery} skeleton={<SkeletonCards count={2} />}>
        {(performance) => (
          <>
            <WeekFigures performance={performance} />
            <SectionLabel label={t('performance.bonus.section')} />
            {performance.bonuses.map((bonus) => (
              <BonusProgressCard key={bonus.id} bonus={bonus} />
            ))}
            {performance.bonuses.length === 0 && (
              <ListCard>
                <ListRow
                  icon={Gift}
                  tone="accent"
                  title={t('performance.bonus.none')}
                  subtitle={t('performance.bonus.noneDetail')}
                />
              </ListCard>
            )}
            <ListCard>
              <ListRow
                icon={Route}
                tone="success"
                title={t('performance.trips')}
                subtitle={t('performance.tripsDetail')}
                onPress={() => navigation.navigate('TripHistory')}
              />
            </ListCard>
            <FigureExplanations />
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}
