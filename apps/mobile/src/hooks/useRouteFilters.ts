import type { PageQuery } from '@callboard/contract';
import { useLocalSearchParams } from 'expo-router';
import type * as z from 'zod';

/** A list's filters, from the route. A link that the API would refuse shows the whole list. */
export function useRouteFilters<Query extends PageQuery>(schema: z.ZodType<Query>) {
  const params = useLocalSearchParams();
  const { page, pageSize, ...filters } = schema.safeParse(params).data ?? schema.parse({});
  return filters;
}
