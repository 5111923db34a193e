import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionRow } from '../../../components/rows/ActionRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Section } from '../../../components/ui/Section';
import { TextButton } from '../../../components/ui/TextButton';
import { useStores } from '../../../stores/StoresContext';

export function RecentQueries({ onSelect }: { onSelect: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const store = useStores().recentQueries;
  const { recentQueries } = useStore(store);
  if (recentQueries.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('search.intro.title')}
        message={t('search.intro.message')}
      />
    );
  }
  return (
    <Section
      title={t('search.recent')}
      accessory={
        <TextButton
          label={t('search.clearRecent')}
          onPress={() => store.setState({ recentQueries: [] })}
        />
      }
    >
      <RowGroup>
        {recentQueries.map(({ text }) => (
          <ActionRow key={text} icon="time-outline" title={text} onPress={() => onSelect(text)} />
        ))}
      </RowGroup>
    </Section>
  );
}
