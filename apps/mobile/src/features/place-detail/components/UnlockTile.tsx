import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFeatureGate } from '../../subscription/hooks/useFeatureGate';

export function UnlockTile({ lockedPhotoCount }: { lockedPhotoCount: number }): ReactNode {
  const { t } = useTranslation();
  const { openPaywall } = useFeatureGate('fullGallery');
  const label = t('photos.unlock', { count: lockedPhotoCount });
  return (
    <Touchable
      label={label}
      onPress={openPaywall}
      className="flex-1 items-center justify-center gap-2 bg-primaryContainer px-8"
    >
      <Icon name="lock-closed" color="primary" size={32} />
      <Text variant="headline" color="primary" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
