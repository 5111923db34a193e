import type { Review } from '@hereabouts/shared/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const MAX_UNCOLLAPSED_LENGTH = 220;
const COLLAPSED_LINE_COUNT = 3;

export function ReviewText({ review: { text, originalText } }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [showsOriginal, setShowsOriginal] = useState(false);
  const visibleText = showsOriginal && originalText ? originalText : text;
  const isCollapsible = visibleText.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <View>
      <Text
        variant="label"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {visibleText}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        {isCollapsible && (
          <TextButton
            label={t(isExpanded ? 'reviews.readLess' : 'reviews.readMore')}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {originalText !== null && (
          <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
            {!showsOriginal && (
              <Text variant="caption" color="textMuted">
                {t('reviews.translated')}
              </Text>
            )}
            <TextButton
              label={t(showsOriginal ? 'reviews.showTranslation' : 'reviews.showOriginal')}
              onPress={() => setShowsOriginal(!showsOriginal)}
            />
          </View>
        )}
      </View>
    </View>
  );
}
