import { REFRESH_SUBJECTS, type Refresh } from '@callboard/contract';

const MAX_IDS = 20;

export const EVERYTHING: Refresh = { subjects: [...REFRESH_SUBJECTS], ids: {} };

/** Gathers the change log's "recruiter subject id" entries into one refresh a recruiter. */
export function toRefreshes(entries: string[]) {
  const changed = new Map<string, Map<string, Set<string>>>();
  for (const entry of entries) {
    const [recruiterId, subject = '', ...id] = entry.split(' ');
    const subjects = changed.get(recruiterId) ?? new Map<string, Set<string>>();
    changed.set(
      recruiterId,
      subjects.set(subject, (subjects.get(subject) ?? new Set()).add(id.join(' '))),
    );
  }
  return new Map(
    [...changed].map(([recruiterId, bySubject]) => {
      const refresh: Refresh = {
        subjects: REFRESH_SUBJECTS.filter((each) => bySubject.has(each)),
        ids: {},
      };
      for (const subject of refresh.subjects) {
        const ids = [...(bySubject.get(subject) ?? [])];
        if (ids.length <= MAX_IDS && !ids.includes('')) refresh.ids[subject] = ids;
      }
      return [recruiterId, refresh];
    }),
  );
}
