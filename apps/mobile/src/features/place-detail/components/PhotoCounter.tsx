import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/ui/Badge';
import { countPhotos, type Slide } from '../model/slides';

export function PhotoCounter({ slides, index }: { slides: Slide[]; index: number }): ReactNode {
  const { t } = useTranslation();
  if (slides[index]?.kind !== 'photo') {
    return null;
  }
  return (
    <Badge
      tone="overlay"
      label={t('photos.counter', { position: index + 1, total: countPhotos(slides) })}
    />
  );
}
