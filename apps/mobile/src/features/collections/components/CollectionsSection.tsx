import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../../components/rows/ActionRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { Section } from '../../../components/ui/Section';
import { useFeatureGate } from '../../subscription/hooks/useFeatureGate';
import { useCollections } from '../hooks/useCollections';

export const CollectionsSection = memo(function CollectionsSection(): ReactNode {
  const { t } = useTranslation();
  const collections = useCollections();
  const { isLocked, runIfUnlocked } = useFeatureGate('collections');
  return (
    <Section title={t('collections.title')}>
      <RowGroup>
        {collections.map(({ id, name, placeIds }) => (
          <ActionRow
            key={id}
            icon="albums-outline"
            title={name}
            subtitle={t('common.placeCount', { count: placeIds.length })}
            onPress={() => router.navigate(`/collection/${id}`)}
          />
        ))}
        <ActionRow
          icon="add"
          title={t('collections.new')}
          isLocked={isLocked}
          onPress={() => runIfUnlocked(() => router.navigate('/collection/new'))}
        />
      </RowGroup>
    </Section>
  );
});
