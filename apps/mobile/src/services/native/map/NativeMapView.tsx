import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  type LatLng,
  type MapPressEvent,
  Marker,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import type { MapViewProps } from '../../interfaces/MapView';
import { calculateMapRegion } from './calculateMapRegion';
import { hasGoogleMapsKey } from './hasGoogleMapsKey';

export function NativeMapView({
  label,
  center,
  radiusM,
  pins,
  colorScheme,
  showsUserLocation,
  onPinPress,
  onMapPress,
}: MapViewProps): ReactElement {
  function reportMapPress({ latitude, longitude }: LatLng): void {
    onMapPress?.({ lat: latitude, lng: longitude });
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // Android also reports a marker press to the map.
    if (nativeEvent.action !== 'marker-press') {
      reportMapPress(nativeEvent.coordinate);
    }
  }

  return (
    <MapView
      // Android reads userInterfaceStyle only when it creates the view.
      key={colorScheme}
      userInterfaceStyle={colorScheme}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      provider={hasGoogleMapsKey() ? PROVIDER_GOOGLE : undefined}
      // React Native compares this prop by value, so a re-render does not undo the user's panning.
      region={calculateMapRegion(center, radiusM)}
      showsUserLocation={showsUserLocation}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={handlePress}
      // Google Maps reports a press on a city name or a point of interest only through this event.
      onPoiClick={({ nativeEvent }) => reportMapPress(nativeEvent.coordinate)}
    >
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          accessibilityLabel={pin.label}
          title={pin.label}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          pinColor={pin.color}
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </MapView>
  );
}
