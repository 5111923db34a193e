import type { Review } from '@hereabouts/shared/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSystemActions } from '../../hooks/useSystemActions';
import { Photo } from '../place/Photo';
import { ExternalLink } from '../ui/ExternalLink';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export function ReviewAuthor({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useSystemActions();
  const { authorUrl, authorAvatarUrl, sourceUrl } = review;
  const author = review.author || t('reviews.anonymous');
  return (
    <View className="flex-row items-center gap-3">
      <View
        aria-hidden
        className="min-h-10 min-w-10 items-center justify-center overflow-hidden rounded-full bg-primaryContainer"
      >
        <Text variant="label" color="primary" isBold>
          {Array.from(author)[0]}
        </Text>
        {authorAvatarUrl !== null && (
          <Photo uri={authorAvatarUrl} placeholderIcon="person-circle-outline" />
        )}
      </View>
      <View className="flex-1 items-start">
        <ExternalLink label={author} url={authorUrl} color="text" />
      </View>
      {sourceUrl !== null && (
        <IconButton
          role="link"
          icon="open-outline"
          color="textMuted"
          label={t('reviews.openSource', { author })}
          onPress={() => openUrl(sourceUrl)}
        />
      )}
    </View>
  );
}
