import type { AppServices } from '../services/AppServices';
import type { AppStores } from './createStores';

/** What an entry point builds and hands to the app and to code that runs outside React. */
export interface AppDependencies {
  services: AppServices;
  stores: AppStores;
}
