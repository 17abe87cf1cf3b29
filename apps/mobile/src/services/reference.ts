import type { Category, City, Geo, Health, Language, Page } from '@callboard/contract';
import { api } from './api';
import { locateDevice } from './location';

/** A named point. From the device, the point is its own and the name is the nearest city's. */
export interface Place {
  city: string;
  geo: Geo;
  fromDevice: boolean;
}

const itemsOf = async <T>(url: string, params?: object, signal?: AbortSignal) =>
  (await api.get<Page<T>>(url, params, signal)).items;

export const fetchHealth = () => api.get<Health>('/health');
export const fetchCategories = () => itemsOf<Category>('/categories');
export const fetchLanguages = () => itemsOf<Language>('/languages');
export const findCities = (q: string, signal: AbortSignal) =>
  itemsOf<City>('/cities', { q }, signal);

export async function findDevicePlace(): Promise<Place> {
  const geo = await locateDevice();
  const { name } = await api.get<City>('/cities/nearest', geo);
  return { city: name, geo, fromDevice: true };
}
