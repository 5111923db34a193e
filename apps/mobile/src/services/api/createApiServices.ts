import axios from 'axios';
import type { AppServices } from '../AppServices';
import { createAnalytics } from './createAnalytics';
import { createPlacesApi } from './createPlacesApi';

export function createApiServices(apiUrl: string): Pick<AppServices, 'placesApi' | 'analytics'> {
  const httpClient = axios.create({ baseURL: apiUrl });
  return { placesApi: createPlacesApi(httpClient), analytics: createAnalytics(httpClient) };
}
