import type { ArtistCard, PipelineRow, Rating } from '@callboard/contract';
import { useEffect, useState } from 'react';
import { undoingOf, verdictOn } from '@/lib/verdicts';
import { NEW_PASS, passOf, setPass, useReviewPasses } from '@/stores/review-passes';
import { usePipeline, type PipelineFilters } from './usePipeline';
import { useVerdictOutbox } from './useVerdictOutbox';

const READ_AHEAD = 8;

export type Face = PipelineRow & { artist: ArtistCard };
const hasFace = (row: PipelineRow): row is Face => row.artist !== null;

/** A face as it was before the step. With no rating it was skipped. */
interface Step {
  face: Face;
  rating?: Rating;
}

/** Names a list, whatever the order of its filters. */
export const listName = (filters: PipelineFilters) =>
  JSON.stringify(Object.entries(filters).sort());

/** Goes through a pipeline list. A step shows the next face at once, and is saved behind it. */
export function useReview(filters: PipelineFilters) {
  const name = listName(filters);
  const { query, items, first } = usePipeline(filters);
  const outbox = useVerdictOutbox(name);
  const seenIds = useReviewPasses((passes) => (passes[name] ?? NEW_PASS).seenIds);
  const [steps, setSteps] = useState<Step[]>([]);
  // The list still shows an undone verdict until that is saved, or has lost the row altogether.
  const [undone, setUndone] = useState<Face[]>([]);
  const [shownId, setShownId] = useState<string>();

  const taken = new Set([...seenIds, ...undone.map(({ id }) => id)]);
  const listed = items.filter(hasFace).filter(({ id }) => !taken.has(id));
  // Someone who applies meanwhile never takes the place of the face under the finger.
  listed.sort((a, b) => Number(b.id === shownId) - Number(a.id === shownId));
  if (listed[0]?.id !== shownId) setShownId(listed[0]?.id);
  const faces = [...undone, ...listed];

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const wantsMore = faces.length < READ_AHEAD && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, fetchNextPage]);

  const isFinished = first !== undefined && faces.length === 0 && !hasNextPage;

  function step(rating?: Rating) {
    const [face] = faces;
    if (!face || passOf(name).seenIds.includes(face.id)) return;
    setPass(name, { seenIds: [...seenIds, face.id] });
    setSteps([...steps, { face, rating }]);
    setUndone(undone.slice(1));
    if (rating) outbox.add(verdictOn(face, rating));
  }

  function undo() {
    const last = steps.at(-1);
    if (!last) return;
    setPass(name, { seenIds: seenIds.filter((id) => id !== last.face.id) });
    setSteps(steps.slice(0, -1));
    setUndone([last.face, ...undone]);
    if (last.rating) outbox.add(undoingOf(last.face, last.rating));
  }

  function startAgain() {
    setPass(name, { seenIds: [] });
    setSteps([]);
  }

  const unloaded = hasNextPage && first ? first.total - items.length : 0;
  return {
    query,
    faces,
    steps,
    outbox,
    isFinished,
    seen: seenIds.length,
    total: seenIds.length + faces.length + unloaded,
    /** Whether another pass would show anyone. */
    hasAnyone: items.some(hasFace),
    step,
    undo,
    startAgain,
  };
}
export type Review = ReturnType<typeof useReview>;

/** A pass that was finished starts afresh the next time. */
export const forgetPass = (filters: PipelineFilters) => setPass(listName(filters), { seenIds: [] });
