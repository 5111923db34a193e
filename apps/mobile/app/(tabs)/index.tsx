export { NearbyScreen as default } from '../../src/features/nearby/screen/NearbyScreen';
