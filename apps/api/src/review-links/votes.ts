import type { VoteInput } from '@callboard/contract';
import { and, countDistinct, eq, ne } from 'drizzle-orm';
import type { Db } from '../db/database';
import { artists, reviewEntries, reviewLinks, votes } from '../db/schema';
import { conflict } from '../http/errors';
import { lockOwner } from '../records';
import { REFUSALS } from '../records/outcomes';
import { shownOn } from './entries';
import { linkEnded } from './links';
import { markOpened } from './review';

/** Names are free, so a link that has strayed could otherwise fill the pipeline with them. */
export const MAX_REVIEWERS = 50;

const keyOf = (name: string) => name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');

async function requireSeat(tx: Db, linkId: string, reviewerKey: string) {
  const [{ others }] = await tx
    .select({ others: countDistinct(votes.reviewerKey) })
    .from(reviewEntries)
    .innerJoin(votes, eq(votes.entryId, reviewEntries.id))
    .where(and(eq(reviewEntries.linkId, linkId), ne(votes.reviewerKey, reviewerKey)));
  if (others < MAX_REVIEWERS) return;
  throw conflict(
    'too_many_reviewers',
    `${MAX_REVIEWERS} people have voted through this link. Ask its sender for a new one.`,
  );
}

export async function castVote(tx: Db, linkId: string, input: VoteInput) {
  const { candidateId: entryId, ...ballot } = input;
  const [owner] = await tx
    .select({ recruiterId: reviewLinks.recruiterId })
    .from(reviewLinks)
    .where(eq(reviewLinks.id, linkId));
  if (!owner) throw linkEnded();
  await lockOwner(tx, owner.recruiterId);

  const [entry] = await tx
    .select({ candidateId: reviewEntries.candidateId })
    .from(reviewEntries)
    .innerJoin(artists, shownOn(linkId))
    .where(eq(reviewEntries.id, entryId))
    .for('key share', { of: reviewEntries });
  if (!entry) throw REFUSALS.not_found();

  const reviewerKey = keyOf(ballot.reviewer);
  await requireSeat(tx, linkId, reviewerKey);
  await tx
    .insert(votes)
    .values({ ...owner, ...entry, ...ballot, entryId, reviewerKey })
    .onConflictDoUpdate({
      target: [votes.candidateId, votes.reviewerKey],
      set: { ...ballot, entryId },
    });
  await markOpened(tx, linkId);
}
