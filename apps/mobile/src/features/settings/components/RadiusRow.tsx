import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Slider } from '../../../components/form/Slider';
import { Row } from '../../../components/rows/Row';
import { Button } from '../../../components/ui/Button';
import { TextButton } from '../../../components/ui/TextButton';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n/LocaleProvider';
import { useSearchRadius } from '../../location/hooks/useSearchRadius';
import { useFeatureGate } from '../../subscription/hooks/useFeatureGate';
import { PREMIUM_LIMITS } from '../../subscription/model/tierLimits';

const MIN_RADIUS_KM = 1;

export function RadiusRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useLocale();
  const [, setRadiusKm] = useSetting('radiusKm');
  const { radiusM, maxRadiusM, isDefault } = useSearchRadius();
  const { isLocked, openPaywall } = useFeatureGate('wideRadius');
  const distance = formatDistance(radiusM);

  return (
    <>
      <Row
        icon="locate-outline"
        title={t('settings.radius')}
        subtitle={isDefault ? t('settings.defaultRadius', { distance }) : distance}
      />
      <View className="gap-1 px-4 pb-4">
        <Slider
          label={t('settings.radius')}
          value={Math.max(MIN_RADIUS_KM, radiusM / 1000)}
          valueText={distance}
          minValue={MIN_RADIUS_KM}
          maxValue={maxRadiusM / 1000}
          trackEndValue={PREMIUM_LIMITS.maxRadiusKm}
          onChange={setRadiusKm}
        />
        {isLocked && (
          <Button
            isCompact
            tone="primary"
            icon="lock-closed"
            label={t('settings.radiusLock', {
              distance: formatDistance(PREMIUM_LIMITS.maxRadiusKm * 1000),
            })}
            onPress={openPaywall}
          />
        )}
        {!isDefault && (
          <TextButton
            label={t('settings.resetRadius')}
            onPress={() => setRadiusKm(null)}
            className="self-center"
          />
        )}
      </View>
    </>
  );
}
