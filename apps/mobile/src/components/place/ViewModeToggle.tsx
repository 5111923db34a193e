import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../ui/SegmentedControl';

export type ViewMode = 'list' | 'map';

interface ViewModeToggleProps {
  value: ViewMode;
  onChange: (viewMode: ViewMode) => void;
}

export function ViewModeToggle({ value, onChange }: ViewModeToggleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('viewMode.label')}
      options={[
        { value: 'list', label: t('viewMode.list'), icon: 'list-outline' },
        { value: 'map', label: t('viewMode.map'), icon: 'map-outline' },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
