import {
  rangeProblems,
  type CallChange,
  type CallInput,
  type DraftsInput,
  type NewCall,
  type RoleInput,
} from '@callboard/contract';
import { eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { requireProfile } from '../../accounts/profile';
import type { Db } from '../../db/database';
import { calls, categories } from '../../db/schema';
import { conflict, invalid } from '../../http/errors';
import { timeZoneAt } from '../../reference/cities';
import { languageCode } from '../../reference/languages';
import { phraseOf } from '../../text/words';
import { requireProject } from '../projects/queries';
import { createProject } from '../projects/rules';
import { found, lockRecruiter, owned } from '../../records';
import { readCall } from './queries';

/** A deadline lasts to the end of that day at the call's place. */
export function closingOf({ geo, deadline }: Pick<CallInput, 'geo' | 'deadline'>) {
  const timeZone = timeZoneAt(geo);
  const midnight = DateTime.fromISO(deadline, { zone: timeZone }).plus({ days: 1 }).startOf('day');
  // Midnight comes twice where the clocks go back then.
  const first = Math.min(...midnight.getPossibleOffsets().map((each) => each.toMillis()));
  return { timeZone, closesAt: new Date(first).toISOString() };
}

function toLanguageCodes(languages: string[]) {
  const codes = languages.map((language) => {
    const code = languageCode(language);
    if (!code) throw invalid({ languages: `"${language}" is not a language that we know.` });
    return code;
  });
  return [...new Set(codes)];
}

/** Each skill once, however it is spelt. */
const distinct = (skills: string[], taken: string[] = []) =>
  skills.filter(
    (skill, at) =>
      phraseOf(skill) &&
      ![...taken, ...skills.slice(0, at)].map(phraseOf).includes(phraseOf(skill)),
  );

async function toColumns(db: Db, { geo, languages = [], skills = [], ...call }: RoleInput) {
  if ((await db.$count(categories, eq(categories.id, call.categoryId))) === 0) {
    throw invalid({ categoryId: 'Choose one of the categories.' });
  }
  const { title, categoryId, description, gender, ageMin, ageMax, city, mode } = call;
  const { deadline, openings, langMode, heightMin, heightMax, workStart, workEnd, listed } = call;
  return {
    ...{ title, categoryId, description, gender, ageMin, ageMax, city, mode, deadline, openings },
    ...{ langMode, heightMin, heightMax, workStart, workEnd, listed },
    ...geo,
    skills: distinct(skills),
    niceSkills: distinct(call.niceSkills ?? [], skills),
    ...closingOf({ geo, deadline }),
    languages: toLanguageCodes(languages),
    payNote: call.payNote || null,
  };
}

function checkPublishable(call: Awaited<ReturnType<typeof toColumns>>, now: Date) {
  const problems = {
    ...rangeProblems(call),
    ...(new Date(call.closesAt) <= now && { deadline: 'The deadline must be today or later.' }),
  };
  if (Object.keys(problems).length > 0) throw invalid(problems);
}

export async function createCall(
  tx: Db,
  recruiterId: string,
  { projectId, publish, ...input }: NewCall,
) {
  await lockRecruiter(tx, recruiterId);
  await requireProject(tx, recruiterId, projectId);
  const [{ id }] = await tx
    .insert(calls)
    .values({ ...(await toColumns(tx, input)), projectId, recruiterId })
    .returning({ id: calls.id });
  if (publish) await changeCall(tx, recruiterId, id, { status: 'published' });
  return id;
}

/** All of the drafts or none. Returns their project's id. */
export async function createDrafts(tx: Db, recruiterId: string, input: DraftsInput) {
  const { projectTitle: title } = input;
  const projectId = input.projectId ?? (await createProject(tx, recruiterId, { title }));
  const now = await lockRecruiter(tx, recruiterId);
  await requireProject(tx, recruiterId, projectId);
  const drafts = [];
  for (const [place, role] of input.calls.entries()) {
    // Lists show the newest call first, so each role is a moment older than the one before.
    const createdAt = new Date(now.getTime() - place).toISOString();
    drafts.push({ ...(await toColumns(tx, role)), projectId, recruiterId, createdAt });
  }
  await tx.insert(calls).values(drafts);
  return projectId;
}

export async function copyCall(tx: Db, recruiterId: string, id: string) {
  const call = await readCall(tx, recruiterId, id);
  return createCall(tx, recruiterId, call);
}

/** Edits, publishes or closes. A trigger refuses any other change of status. */
export async function changeCall(tx: Db, recruiterId: string, id: string, change: CallChange) {
  const now = await lockRecruiter(tx, recruiterId);
  const call = await readCall(tx, recruiterId, id);
  const { status = call.status, ...edits } = change;
  if (call.status === 'closed' && (status !== 'closed' || Object.keys(edits).length > 0)) {
    throw conflict('call_closed', 'This call is closed, so it cannot be edited or reopened.');
  }
  const columns = await toColumns(tx, { ...call, ...edits });
  if (status === 'published') {
    await requireProfile(tx, recruiterId);
    checkPublishable(columns, now);
  }
  await tx
    .update(calls)
    .set({ ...columns, status })
    .where(eq(calls.id, id));
}

/** A trigger refuses this while the call is published, and otherwise winds it down. */
export async function deleteCall(tx: Db, recruiterId: string, id: string) {
  await lockRecruiter(tx, recruiterId);
  found(
    'call',
    await tx
      .delete(calls)
      .where(owned(calls, recruiterId, id))
      .returning(),
  );
}
