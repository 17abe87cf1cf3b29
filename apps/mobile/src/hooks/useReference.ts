import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  fetchCategories,
  fetchHealth,
  fetchLanguages,
  findCities,
  findDevicePlace,
} from '@/services/reference';

export type { Place } from '@/services/reference';

const RARELY_CHANGES = { staleTime: 60 * 60_000, meta: { offline: 'account' } } as const;

export const useHealth = () =>
  useQuery({ queryKey: ['reference', 'health'], queryFn: fetchHealth, ...RARELY_CHANGES });

export const useCategories = () =>
  useQuery({ queryKey: ['reference', 'categories'], queryFn: fetchCategories, ...RARELY_CHANGES });

export const useLanguages = () =>
  useQuery({ queryKey: ['reference', 'languages'], queryFn: fetchLanguages, ...RARELY_CHANGES });

export const useCities = (text: string) =>
  useQuery({
    queryKey: ['reference', 'cities', text],
    queryFn: ({ signal }) => findCities(text, signal),
    enabled: text !== '',
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });

/** Asks the device where it is, when `mutate` is called. */
export const useDevicePlace = () => useMutation({ mutationFn: findDevicePlace });

/** Turns a category id into its name. */
export function useCategoryName() {
  const { data } = useCategories();
  return useMemo(() => (id: string) => data?.find((each) => each.id === id)?.name ?? id, [data]);
}

/** Turns a language code into its name. */
export function useLanguageName() {
  const { data } = useLanguages();
  return useMemo(
    () => (code: string) => data?.find((each) => each.code === code)?.name ?? code,
    [data],
  );
}
