import { create } from 'zustand';
import type { Verdict } from '@/lib/verdicts';
import { onSessionEnd } from './session';

/** How far a review of one list has come. It outlasts a restart. */
export interface Pass {
  seenIds: string[];
  /** Oldest first. */
  unsaved: Verdict[];
}

export const NEW_PASS: Pass = { seenIds: [], unsaved: [] };

/** By the name of the list. */
export const useReviewPasses = create<Record<string, Pass | undefined>>(() => ({}));
onSessionEnd(() => useReviewPasses.setState({}, true));

export const passOf = (list: string) => useReviewPasses.getState()[list] ?? NEW_PASS;

export function setPass(list: string, change: Partial<Pass>) {
  const pass = { ...passOf(list), ...change };
  const isEmpty = pass.seenIds.length + pass.unsaved.length === 0;
  useReviewPasses.setState({ [list]: isEmpty ? undefined : pass });
}
