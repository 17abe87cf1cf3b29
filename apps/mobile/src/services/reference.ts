import type { Geo } from '@callboard/contract';
import { api } from './api';
import { locateDevice } from './location';

/** A named point. From the device, the point is its own and the name is the nearest city's. */
export interface Place {
  city: string;
  geo: Geo;
  fromDevice: boolean;
}

export const fetchHealth = () => api.get('/health');
export const fetchCategories = async () => (await api.get('/categories')).items;
export const fetchLanguages = async () => (await api.get('/languages')).items;
export const findCities = async (q: string, signal: AbortSignal) =>
  (await api.get('/cities', { query: { q }, signal })).items;
export const findNearestCity = (geo: Geo) => api.get('/cities/nearest', { query: geo });

export async function findDevicePlace(): Promise<Place> {
  const geo = await locateDevice();
  const { name } = await findNearestCity(geo);
  return { city: name, geo, fromDevice: true };
}
