import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';

interface SkeletonProps {
  cardCount?: number;
  hasPhoto?: boolean;
}

export function Skeleton({ cardCount = 1, hasPhoto = false }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-4">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          {hasPhoto && <View className="h-44 bg-border" />}
          <View className="gap-3 p-4">
            <View className="h-4 w-3/5 rounded-full bg-border" />
            <View className="h-3 w-4/5 rounded-full bg-border" />
            <View className="h-3 w-2/5 rounded-full bg-border" />
          </View>
        </Card>
      ))}
    </View>
  );
}
