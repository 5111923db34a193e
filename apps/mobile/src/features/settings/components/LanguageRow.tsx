import { type Language, LANGUAGES } from '@hereabouts/shared/constants';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/overlay/Sheet';
import { ActionRow } from '../../../components/rows/ActionRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SelectableRow } from '../../../components/rows/SelectableRow';
import { useSetting } from '../../../hooks/useSetting';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const [selectedLanguage, setLanguage] = useSetting('language');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getLanguageName(language: Language | null): string {
    return language ? t('languageName', { lng: language }) : t('settings.systemLanguage');
  }

  function selectLanguage(language: Language | null): void {
    setIsSheetOpen(false);
    setLanguage(language);
  }

  return (
    <>
      <ActionRow
        icon="language-outline"
        title={t('settings.language')}
        subtitle={getLanguageName(selectedLanguage)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.language')} onClose={() => setIsSheetOpen(false)}>
          <RowGroup role="radiogroup" aria-label={t('settings.language')}>
            {[null, ...LANGUAGES].map((language) => (
              <SelectableRow
                key={language ?? 'system'}
                role="radio"
                title={getLanguageName(language)}
                isSelected={language === selectedLanguage}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
