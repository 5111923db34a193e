import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { PREMIUM_FEATURES } from '../model/tierLimits';

export function FeatureList(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-1.5 p-4">
      {PREMIUM_FEATURES.map((feature) => (
        <View key={feature} className="flex-row items-center gap-2.5">
          <Icon name="checkmark-circle" color="primary" size={18} />
          <Text variant="label">{t(`paywall.features.${feature}`)}</Text>
        </View>
      ))}
    </Card>
  );
}
