import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenHeader } from '../../../components/screen/ScreenHeader';
import { ScrollScreen } from '../../../components/screen/ScrollScreen';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { ExternalLink } from '../../../components/ui/ExternalLink';
import { IconButton } from '../../../components/ui/IconButton';
import { TextButton } from '../../../components/ui/TextButton';
import { useServices } from '../../../services/ServicesContext';
import { goBack } from '../../../utils/navigation';
import { FeatureList } from '../components/FeatureList';
import { PurchaseForm } from '../components/PurchaseForm';
import { useRestorePurchases } from '../hooks/useRestorePurchases';
import { useTier } from '../hooks/useTier';
import { PREMIUM_FEATURES } from '../model/tierLimits';

export function PaywallScreen({ feature }: { feature?: string }): ReactNode {
  const { t } = useTranslation();
  const { analytics, legalUrls } = useServices();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  const isSubscriber = useTier() !== 'free';
  const lockedFeature = PREMIUM_FEATURES.find((premiumFeature) => premiumFeature === feature);

  useEffect(() => analytics.trackEvent('paywall_viewed'), [analytics]);

  return (
    <ScrollScreen>
      <ScreenHeader
        title={t('paywall.title')}
        accessory={<IconButton icon="close" label={t('common.close')} onPress={goBack} />}
      />
      {isSubscriber && (
        <Banner tone="success" icon="checkmark-circle" message={t('paywall.active')} />
      )}
      {!isSubscriber && lockedFeature && (
        <Banner tone="primary" icon="lock-closed" message={t(`paywall.reasons.${lockedFeature}`)} />
      )}
      <FeatureList />
      {/* On Android, buying a second product would bill a subscriber for both. */}
      {isSubscriber ? <Button label={t('common.continue')} onPress={goBack} /> : <PurchaseForm />}
      <View className="flex-row flex-wrap justify-center gap-x-5">
        <TextButton
          label={t('subscription.restore')}
          disabled={isRestoring}
          onPress={restorePurchases}
        />
        <ExternalLink label={t('common.terms')} url={legalUrls.terms} />
        <ExternalLink label={t('common.privacy')} url={legalUrls.privacy} />
      </View>
    </ScrollScreen>
  );
}
