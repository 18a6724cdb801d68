import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QueueFilter } from '../../api/reviewReports';
import type { Schemas } from '../../api/types';
import { sizes, spacing } from '../../themes';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { ModalSheet } from '../ModalSheet';
import { CATEGORY_APPEARANCES, REPORT_CATEGORIES } from '../reports/reportLabels';
import { Row } from '../Row';
import { SectionLabel } from '../SectionLabel';
import { SegmentedControl } from '../SegmentedControl';
import { TextField } from '../TextField';

const MAX_SEARCH_LENGTH = 100;

type QueueFiltersProps = {
  filter: QueueFilter;
  counts: Schemas['ReportCounts'] | undefined;
  onChange: (filter: QueueFilter) => void;
};

export function QueueFilters({ filter, counts, onChange }: QueueFiltersProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { status, category, searchText } = filter;
  const isSearching = searchText.trim() !== '';

  function selectCategory(selected: QueueFilter['category']) {
    setIsSheetOpen(false);
    onChange({ ...filter, category: selected });
  }

  return (
    <>
      <Row style={styles.searchRow}>
        <TextField
          label={t('review.queue.search')}
          hideLabel
          placeholder={t('review.queue.searchPlaceholder')}
          icon={Search}
          minHeight={sizes.touchTarget + 4}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={(text) => onChange({ ...filter, searchText: text })}
          style={styles.search}
        />
        {isSearching ? (
          <IconButton
            icon={X}
            label={t('review.queue.clearSearch')}
            onPress={() => onChange({ ...filter, searchText: '' })}
          />
        ) : (
          <IconButton
            icon={ListFilter}
            variant={category ? 'primary' : 'outlined'}
            label={t('review.queue.filter')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      {isSearching ? (
        <SectionLabel label={t('review.queue.searchScope')} />
      ) : (
        <SegmentedControl
          label={t('review.queue.status')}
          value={status}
          onChange={(selected) => onChange({ ...filter, status: selected })}
          options={[
            { value: 'open', label: t('review.statuses.open'), count: counts?.open },
            { value: 'in_review', label: t('review.statuses.in_review'), count: counts?.inReview },
            { value: 'closed', label: t('review.statuses.closed') },
          ]}
        />
      )}
      {!isSearching && category && (
        <Chip
          icon={X}
          label={t(`reports.categories.${category}`)}
          accessibilityLabel={t('review.queue.clearFilter')}
          onPress={() => selectCategory(undefined)}
          style={styles.activeFilter}
        />
      )}
      <ModalSheet
        visible={isSheetOpen}
        title={t('review.queue.filter')}
        onClose={() => setIsSheetOpen(false)}
      >
        <Row wrap role="radiogroup">
          {[undefined, ...REPORT_CATEGORIES].map((option) => (
            <Chip
              key={option ?? 'all'}
              role="radio"
              icon={option && CATEGORY_APPEARANCES[option].icon}
              label={option ? t(`reports.categories.${option}`) : t('review.queue.allCategories')}
              selected={option === category}
              onPress={() => selectCategory(option)}
            />
          ))}
        </Row>
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { marginTop: spacing.md },
  search: { flex: 1 },
  activeFilter: { alignSelf: 'flex-start' },
});
