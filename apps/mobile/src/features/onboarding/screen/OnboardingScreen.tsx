import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import logo from '../../../../assets/splash-icon.png';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { ScrollScreen } from '../../../components/screen/ScrollScreen';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useSetting } from '../../../hooks/useSetting';
import { useServices } from '../../../services/ServicesContext';

const LOGO_STYLE = { width: 112, height: 112 };

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const [, setHasCompletedOnboarding] = useSetting('hasCompletedOnboarding');
  const permissionRequest = useMutation({
    mutationFn: () => location.requestForegroundPermission(),
    onSettled: () => {
      setHasCompletedOnboarding(true);
      router.replace('/');
    },
  });

  return (
    <ScrollScreen>
      <View className="grow items-center justify-center gap-2 py-8">
        <View aria-hidden>
          <Image source={logo} style={LOGO_STYLE} />
        </View>
        <Text role="heading" variant="display" className="text-center">
          {t('onboarding.title')}
        </Text>
        <Text color="textMuted" className="text-center">
          {t('onboarding.tagline')}
        </Text>
      </View>
      <RowGroup>
        <Row
          icon="time-outline"
          title={t('onboarding.arrival.title')}
          subtitle={t('onboarding.arrival.message')}
        />
        <Row
          icon="airplane-outline"
          title={t('onboarding.trips.title')}
          subtitle={t('onboarding.trips.message')}
        />
        <Row
          icon="navigate-outline"
          title={t('onboarding.location.title')}
          subtitle={t('onboarding.location.message')}
        />
      </RowGroup>
      {/* App Review requires one neutral button that always leads to the system prompt. */}
      <Button
        label={t('common.continue')}
        isBusy={permissionRequest.isPending}
        onPress={() => permissionRequest.mutate()}
      />
    </ScrollScreen>
  );
}
