import { calendarLink, fetchPipelineCsv, fetchWholeList } from '@/services/exports';
import { clearSharedFiles, printPage, saveCsv, sharePdf, type Page } from '@/services/paper';
import { onSessionEnd } from '@/stores/session';
import { candidateKeys, ROW_FOLLOWS, type PipelineFilters } from './usePipeline';
import { useRead } from './useRead';
import { defineWrite } from './write';

export { copyLink } from '@/services/pass-link';
export type { Page };

export const MAX_FACES = 500;
export const CAN_SHARE_PDF = sharePdf !== undefined;

export const useWholeList = (filters: PipelineFilters) =>
  useRead({
    queryKey: candidateKeys.list({ whole: filters }),
    queryFn: ({ signal }) => fetchWholeList(filters, MAX_FACES, signal),
    meta: { follows: [...ROW_FOLLOWS, 'artists'] },
    gcTime: 0,
  });

// These change nothing, but like writes they need a connection and happen once for a double tap.
export const printSheet = defineWrite({ send: printPage, touches: [] });
export const shareSheet = defineWrite({
  send: async (page: Page) => sharePdf?.(page),
  touches: [],
});
export const exportList = defineWrite({
  async send({ title, filters }: { title: string; filters: PipelineFilters }) {
    await saveCsv(title, await fetchPipelineCsv(filters));
  },
  touches: [],
});

const LINK_KEY = ['calendar-link'] as const;

export const useCalendarLink = () =>
  useRead({ queryKey: LINK_KEY, queryFn: calendarLink.get, gcTime: 0 });

export const renewCalendarLink = defineWrite({
  send: (_: void, key) => calendarLink.renew(key),
  keep: (client, link) => client.setQueryData(LINK_KEY, link),
  touches: [],
});

export const endCalendarLink = defineWrite({
  send: calendarLink.end,
  keep: (client) => client.setQueryData(LINK_KEY, { url: null }),
  touches: [],
});

// A file that can't be deleted must not stop the sign-out.
onSessionEnd(() => void Promise.allSettled([Promise.resolve().then(clearSharedFiles)]));
