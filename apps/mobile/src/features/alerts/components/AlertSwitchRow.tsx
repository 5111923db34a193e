import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '../../../components/overlay/Sheet';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { useServices } from '../../../services/ServicesContext';
import { hasAlertPermissions, requestAlertPermissions } from '../model/permissions';

interface AlertSwitchRowProps {
  title: string;
  subtitle: string;
  isEnabled: boolean;
  /** Runs before any prompt. Returning false leaves the switch off. */
  canEnable?: () => boolean;
  onChange: (isEnabled: boolean) => void;
}

/** A switch that is on only while every permission that alerts need is granted. */
export function AlertSwitchRow({
  title,
  subtitle,
  isEnabled,
  canEnable = () => true,
  onChange,
}: AlertSwitchRowProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { openSystemSettings } = useSystemActions();
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);
  const { data: hasPermissions, refetch: refetchPermissions } = useQuery({
    queryKey: ['alertPermissions'],
    queryFn: () => hasAlertPermissions(services),
    staleTime: 0,
    refetchOnWindowFocus: true,
  });
  const { data: refusedPermission, mutate: requestPermissions } = useMutation({
    mutationFn: () => requestAlertPermissions(services, t('alerts.title')),
    onMutate: () => setIsDisclosureOpen(false),
    onSuccess: async (refusal) => {
      await refetchPermissions();
      onChange(refusal === null);
    },
  });

  function enableAlert(): void {
    if (!canEnable()) {
      return;
    }
    if (hasPermissions) {
      onChange(true);
    } else {
      setIsDisclosureOpen(true);
    }
  }

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title={title}
        subtitle={subtitle}
        value={isEnabled && hasPermissions !== false}
        onChange={(value) => (value ? enableAlert() : onChange(false))}
      />
      {refusedPermission && !hasPermissions && (
        <View className="px-4 pb-3">
          <Banner
            tone="warning"
            message={t(`alerts.refused.${refusedPermission}`)}
            action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
          />
        </View>
      )}
      {/* Google Play requires this disclosure before every background location prompt. */}
      {isDisclosureOpen && (
        <Sheet title={t('alerts.disclosure.title')} onClose={() => setIsDisclosureOpen(false)}>
          <Text color="textMuted">{t('alerts.disclosure.message')}</Text>
          <Button label={t('common.continue')} onPress={() => requestPermissions()} />
        </Sheet>
      )}
    </>
  );
}
