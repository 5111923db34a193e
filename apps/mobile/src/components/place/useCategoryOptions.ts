import { CATEGORIES, type Category } from '@hereabouts/shared/constants';
import { useTranslation } from 'react-i18next';
import type { RadioOption } from '../ui/RadioGroupProps';
import { getCategoryIcon } from './categoryIcons';

export function useCategoryOptions(): RadioOption<Category>[] {
  const { t } = useTranslation();
  return CATEGORIES.map((category) => ({
    value: category,
    label: t(`categories.${category}`),
    icon: getCategoryIcon(category),
  }));
}
