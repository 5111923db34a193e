import Ionicons from '@expo/vector-icons/Ionicons';
import { type Coordinates, METERS_PER_LATITUDE_DEGREE } from '@hereabouts/shared/geo';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../src/services/interfaces/MapView';
import { THEMES } from '../../src/theme/theme';

const PIN_TARGET_SIZE = 44;

function StreetGrid({ colorScheme }: Pick<MapViewProps, 'colorScheme'>): ReactNode {
  const { colors } = THEMES[colorScheme];
  return (
    <svg width="100%" height="100%">
      <pattern
        id="block"
        width="72"
        height="52"
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(-14)"
      >
        <rect width="72" height="52" fill={colors.surface} />
        <rect width="65" height="45" rx="6" fill={colors.border} />
      </pattern>
      <rect width="100%" height="100%" fill="url(#block)" />
    </svg>
  );
}

/** Draws pins at their true relative positions on a decorative grid. It neither pans nor zooms. */
export function FakeMapView({
  label,
  center,
  radiusM,
  pins,
  colorScheme,
  onPinPress,
  onMapPress,
}: MapViewProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 350, height: 350 });
  const latPerPixel =
    (2 * radiusM) / METERS_PER_LATITUDE_DEGREE / (Math.min(width, height) - PIN_TARGET_SIZE);
  const lngPerPixel = latPerPixel / Math.cos((center.lat * Math.PI) / 180);

  function getPinOffset({ lat, lng }: Coordinates): { left: number; top: number } {
    return {
      left: (width - PIN_TARGET_SIZE) / 2 + (lng - center.lng) / lngPerPixel,
      top: height / 2 - PIN_TARGET_SIZE - (lat - center.lat) / latPerPixel,
    };
  }

  function handleRelease({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    onMapPress?.({
      lat: center.lat - (locationY - height / 2) * latPerPixel,
      lng: center.lng + (locationX - width / 2) * lngPerPixel,
    });
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <View
        accessible
        role="img"
        aria-label={label}
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleRelease}
      >
        <StreetGrid colorScheme={colorScheme} />
      </View>
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.label}
          onPress={() => onPinPress?.(pin.id)}
          style={[styles.pin, getPinOffset(pin)]}
        >
          <Ionicons aria-hidden name="location" size={32} color={pin.color} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: PIN_TARGET_SIZE,
    height: PIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
