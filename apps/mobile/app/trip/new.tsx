export { NewTripScreen as default } from '../../src/features/trips/screen/NewTripScreen';
