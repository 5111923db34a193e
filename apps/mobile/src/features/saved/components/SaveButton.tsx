import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui/IconButton';
import type { PlaceSummary } from '../../../stores/placeSummary';
import { useSaveControl } from '../hooks/useSaveControl';

export function SaveButton({ place }: { place: PlaceSummary }): ReactNode {
  const { t } = useTranslation();
  const { isSaved, toggleSaved } = useSaveControl(place);
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color="primary"
      label={t(isSaved ? 'saved.removePlace' : 'saved.savePlace', { name: place.name })}
      onPress={toggleSaved}
    />
  );
}
