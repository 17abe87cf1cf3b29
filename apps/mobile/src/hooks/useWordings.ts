import { useQuery } from '@tanstack/react-query';
import { FIRST_WORDINGS } from '@/lib/wording';
import { decisions } from '@/services/decisions';
import { defineWrite } from './write';

/** The message for each decision. It is read afresh, since another device may have changed it. */
export function useWordings() {
  const { data, isLoading } = useQuery({
    queryKey: ['me', 'wordings'],
    queryFn: decisions.wordings,
    staleTime: 0,
    meta: { offline: 'account' },
  });
  return { wordings: { ...FIRST_WORDINGS, ...data }, isLoading };
}

export const rememberWording = defineWrite({ send: decisions.remember, touches: ['me'] });
