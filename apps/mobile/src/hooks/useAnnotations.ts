import type { AnnotationChange } from '@callboard/contract';
import { useQuery } from '@tanstack/react-query';
import { annotations } from '@/services/annotations';
import { keysOf } from './records';
import { defineWrite } from './write';

const keys = keysOf('annotations');

/** The recruiter's own tags and lasting note for an artist. */
export const useAnnotation = (artistId: string) =>
  useQuery({
    queryKey: keys.record(artistId),
    queryFn: ({ signal }) => annotations.get(artistId, signal),
    // Another device may have changed it.
    staleTime: 0,
    meta: { offline: 'profiles' },
  });

export const useTags = () =>
  useQuery({
    queryKey: keys.other('tags'),
    queryFn: ({ signal }) => annotations.tags(signal),
    meta: { offline: 'lists' },
  });

export const annotateArtist = defineWrite({
  send: ({ id, ...change }: AnnotationChange & { id: string }) => annotations.change(id, change),
  touches: ['annotations'],
  keep: (client, saved, { id }) => void client.setQueryData(keys.record(id), saved),
});

export const tagArtists = defineWrite({ send: annotations.tagMany, touches: ['annotations'] });
