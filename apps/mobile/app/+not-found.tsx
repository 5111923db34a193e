export { NotFoundScreen as default } from '../src/components/screen/NotFoundScreen';
