export { SetLocationScreen as default } from '../src/features/location/screen/SetLocationScreen';
