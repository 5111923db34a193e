import type { Category } from '@hereabouts/shared/constants';
import type { IconName } from '../ui/Icon';

const CATEGORY_ICONS: Record<Category, IconName> = {
  restaurant: 'restaurant-outline',
  hotel: 'bed-outline',
  bar: 'wine-outline',
  cafe: 'cafe-outline',
};

export function getCategoryIcon(category: Category | undefined): IconName {
  return category ? CATEGORY_ICONS[category] : 'location-outline';
}
