import type { Category } from '@hereabouts/shared/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../ui/ChipGroup';
import { useCategoryOptions } from './useCategoryOptions';

interface CategoryFilterProps {
  /** Null selects All. */
  value: Category | null;
  onChange: (category: Category | null) => void;
}

export function CategoryFilter({ value, onChange }: CategoryFilterProps): ReactNode {
  const { t } = useTranslation();
  const options = [{ value: null, label: t('categories.all') }, ...useCategoryOptions()];
  return (
    <ChipGroup label={t('categories.label')} options={options} value={value} onChange={onChange} />
  );
}
