import { TRAVEL_MODES } from '@hereabouts/shared/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SegmentedRow } from '../../../components/rows/SegmentedRow';
import { Section } from '../../../components/ui/Section';
import { useSetting } from '../../../hooks/useSetting';
import type { ThemePreference } from '../../../theme/theme';
import { LanguageRow } from './LanguageRow';
import { RadiusRow } from './RadiusRow';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function PreferenceSections(): ReactNode {
  const { t } = useTranslation();
  const [theme, setTheme] = useSetting('theme');
  const [travelMode, setTravelMode] = useSetting('travelMode');
  return (
    <>
      <Section title={t('settings.search')}>
        <RowGroup>
          <SegmentedRow
            icon="walk-outline"
            label={t('settings.travelMode')}
            options={TRAVEL_MODES.map((value) => ({
              value,
              label: t(`settings.travelModes.${value}`),
            }))}
            value={travelMode}
            onChange={setTravelMode}
          />
          <RadiusRow />
        </RowGroup>
      </Section>
      <Section title={t('settings.appearance')}>
        <RowGroup>
          <SegmentedRow
            icon="contrast-outline"
            label={t('settings.theme')}
            options={THEME_PREFERENCES.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            value={theme}
            onChange={setTheme}
          />
          <LanguageRow />
        </RowGroup>
      </Section>
    </>
  );
}
