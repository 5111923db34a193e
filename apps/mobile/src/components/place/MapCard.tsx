import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { MapViewProps } from '../../services/interfaces/MapView';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/ThemeProvider';
import { EmptyState } from '../ui/EmptyState';

const WINDOW_HEIGHT_RATIO = 0.52;

export function MapCard(props: Omit<MapViewProps, 'colorScheme' | 'label'>): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { colorScheme } = useTheme();
  const { height } = useWindowDimensions();
  if (!MapView) {
    return (
      <EmptyState
        icon="map-outline"
        title={t('errors.mapUnavailable.title')}
        message={t('errors.mapUnavailable.message')}
      />
    );
  }
  return (
    <View
      className="overflow-hidden rounded-card border border-border"
      style={{ height: height * WINDOW_HEIGHT_RATIO }}
    >
      <MapView {...props} label={t('viewMode.map')} colorScheme={colorScheme} />
    </View>
  );
}
