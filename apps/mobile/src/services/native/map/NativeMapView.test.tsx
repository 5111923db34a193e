import { fireEvent, render, screen } from '@testing-library/react-native';
import type { MapViewProps } from '../../interfaces/MapView';
import { hasGoogleMapsKey } from './hasGoogleMapsKey';
import { NativeMapView } from './NativeMapView';

jest.mock('./hasGoogleMapsKey');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const coordinate = { latitude: 48.8, longitude: 2.3 };
const props: MapViewProps = {
  label: 'Map',
  center: { lat: 38.7, lng: -9.1 },
  radiusM: 1000,
  pins: [{ id: 'place-1', label: 'Alma', color: 'teal', lat: 38.71, lng: -9.14 }],
  colorScheme: 'light',
  showsUserLocation: false,
  onPinPress: jest.fn(),
  onMapPress: jest.fn(),
};

describe('NativeMapView', () => {
  it('uses Google Maps with a key', () => {
    jest.mocked(hasGoogleMapsKey).mockReturnValue(true);

    render(<NativeMapView {...props} />);

    expect(screen.getByLabelText('Map')).toHaveProp('provider', 'google');
  });

  it('uses the default provider without a key', () => {
    jest.mocked(hasGoogleMapsKey).mockReturnValue(false);

    render(<NativeMapView {...props} />);

    expect(screen.getByLabelText('Map')).not.toHaveProp('provider', 'google');
  });

  it('reports the ID of a pressed pin', () => {
    render(<NativeMapView {...props} />);

    fireEvent.press(screen.getByLabelText('Alma'));

    expect(props.onPinPress).toHaveBeenCalledWith('place-1');
  });

  it.each(['press', 'poiClick'])('reports a %s event as a map press', (eventName) => {
    render(<NativeMapView {...props} />);

    fireEvent(screen.getByLabelText('Map'), eventName, { nativeEvent: { coordinate } });

    expect(props.onMapPress).toHaveBeenCalledWith({ lat: 48.8, lng: 2.3 });
  });

  it('does not report a marker press as a map press', () => {
    render(<NativeMapView {...props} />);

    fireEvent.press(screen.getByLabelText('Map'), {
      nativeEvent: { coordinate, action: 'marker-press' },
    });

    expect(props.onMapPress).not.toHaveBeenCalled();
  });

  it('moves the region to a new center', () => {
    render(<NativeMapView {...props} />);

    screen.rerender(<NativeMapView {...props} center={{ lat: 48.8, lng: 2.3 }} />);

    expect(screen.getByLabelText('Map')).toHaveProp('region', expect.objectContaining(coordinate));
  });

  it('recreates the native view for a new color scheme', () => {
    render(<NativeMapView {...props} colorScheme="light" />);
    const lightMap = screen.getByLabelText('Map');

    screen.rerender(<NativeMapView {...props} colorScheme="dark" />);

    expect(screen.getByLabelText('Map')).not.toBe(lightMap);
  });
});
