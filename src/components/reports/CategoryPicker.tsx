import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Report } from '../../api/types';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { CATEGORY_APPEARANCES, REPORT_CATEGORIES } from './reportLabels';

type CategoryPickerProps = {
  value: Report['category'] | undefined;
  onChange: (category: Report['category']) => void;
};

export function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const { t } = useTranslation();

  return (
    <Row wrap role="radiogroup" aria-label={t('reports.form.category')}>
      {REPORT_CATEGORIES.map((category) => (
        <Chip
          key={category}
          role="radio"
          icon={CATEGORY_APPEARANCES[category].icon}
          label={t(`reports.categories.${category}`)}
          selected={category === value}
          onPress={() => onChange(category)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, flexBasis: '45%', alignSelf: 'stretch', justifyContent: 'flex-start' },
});
