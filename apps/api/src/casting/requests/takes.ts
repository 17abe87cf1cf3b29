import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { artists, candidates, recruiters, requests } from '../../db/schema';
import { describeVideos } from '../../media/access';
import { among } from '../../records';
import { ofCandidate } from '../candidates/summary';

export interface Take {
  path: string;
  durationSec: number;
  hasPoster: boolean;
}

/** Looks these stored takes up at once, and returns a function that describes one. */
export async function describeTakes(db: Db, paths: string[]) {
  const videos = await describeVideos(db, paths);
  return (path: string): Take => ({
    path,
    durationSec: videos.get(path)?.durationSec ?? 0,
    hasPoster: videos.get(path)?.hasPoster ?? false,
  });
}

const ofVisibleArtist = and(eq(artists.id, requests.artistId), eq(artists.visible, true));

/** Each candidate's takes, from their latest request first. A hidden artist has none. */
export async function readTakes(db: Db, candidateIds: string[]) {
  const rows = await db
    .select({ id: candidates.id, paths: requests.takePaths })
    .from(candidates)
    .innerJoin(requests, ofCandidate('requests'))
    .innerJoin(artists, ofVisibleArtist)
    .where(among(candidates.id, candidateIds))
    .orderBy(desc(requests.sentAt), requests.id);
  const describe = await describeTakes(
    db,
    rows.flatMap(({ paths }) => paths),
  );
  const takes = new Map<string, Take[]>();
  for (const { id, paths } of rows)
    takes.set(id, [...(takes.get(id) ?? []), ...paths.map(describe)]);
  return takes;
}

/** A request's files end with its recruiter's account, and its takes hide with their artist. */
export async function holdsFile(db: Db, requestId: string, path: string) {
  const found = await db
    .select({ id: requests.id })
    .from(requests)
    .innerJoin(recruiters, eq(recruiters.id, requests.recruiterId))
    .leftJoin(artists, ofVisibleArtist)
    .where(
      and(
        eq(requests.id, requestId),
        eq(recruiters.status, 'active'),
        sql`(${requests.sidesPath} = ${path} or (${artists.visible} and ${path} = any(${requests.takePaths})))`,
      ),
    );
  return found.length > 0;
}
