import { EARTH_RADIUS_KM, type ApplicationQuery } from '@callboard/contract';
import { and, eq, isNotNull, sql, type Column, type SQL } from 'drizzle-orm';
import type { Core } from '../../core';
import { catchUpPipeline } from '../../dashboard/backlog';
import { queryRows } from '../../db/database';
import { applications, artists, businessProfiles, calls, pipeline } from '../../db/schema';
import { offsetOf } from '../../http/routes';
import { matching } from '../../records';

export const ofCall = eq(calls.id, applications.callId);
export const ofBusiness = eq(businessProfiles.recruiterId, applications.recruiterId);

/** Distances are from the call's place, or from the business's when the call is remote or gone. */
export const originAxis = (axis: 'lat' | 'lng') =>
  sql<
    number | null
  >`(case when ${calls.mode} = 'in_person' then ${calls[axis]} else ${businessProfiles[axis]} end)`;

/** The contract's `distanceKm` to the artist's `coarsePoint`. Null for a hidden artist. */
function distanceToArtist(decimals: number) {
  const scale = sql.raw(`${10 ** decimals}::float8`);
  const coarse = (axis: Column) => sql`floor(${axis} * ${scale} + 0.5) / ${scale}`;
  const [lat, lng] = [coarse(artists.lat), coarse(artists.lng)];
  const haversine = sql`sin(radians(${lat} - ${originAxis('lat')}) / 2) ^ 2
    + cos(radians(${originAxis('lat')})) * cos(radians(${lat}))
    * sin(radians(${lng} - ${originAxis('lng')}) / 2) ^ 2`;
  // The factor keeps a rounding error at the antipode within the range of asin.
  return sql`floor(${20 * EARTH_RADIUS_KM}::float8 * asin(sqrt(${haversine}) * 0.999999999999) + 0.5) / 10`;
}

const measure = ({ settings }: Core, where: SQL | undefined) =>
  sql`select ${applications.id} as id, ${distanceToArtist(settings.artistPointDecimals)} as km
      from ${applications} left join ${calls} on ${ofCall} left join ${businessProfiles} on ${ofBusiness}
      left join ${artists} on ${artists.id} = ${applications.artistId} and ${artists.visible}
      where ${where}`;

/**
 * Measuring all of a recruiter's applications is slow, and the pipeline has most of them in order
 * already. It lacks only those of archived projects and deleted calls.
 */
async function nearestOfAll(
  core: Core,
  recruiterId: string,
  where: SQL | undefined,
  query: ApplicationQuery,
) {
  await catchUpPipeline(core, recruiterId);
  const inPipeline = and(
    eq(pipeline.recruiterId, recruiterId),
    isNotNull(pipeline.applicationId),
    matching(pipeline.applicationStatus, query.status),
  );
  const outOfPlay = sql`(${applications.callId} is null or ${applications.callId} = any(array(
    select calls.id from calls join projects on projects.id = project_id
    where projects.recruiter_id = ${recruiterId} and projects.status = 'archived')))`;
  const upToPage = sql`order by km, id limit ${offsetOf(query) + query.pageSize}`;
  return sql`(select application_id as id, distance_km as km from ${pipeline} where ${inPipeline} ${upToPage})
    union (${measure(core, and(where, outOfPlay))} ${upToPage})`;
}

/** One page of the applications that meet `where`, nearest first and hidden artists last. */
export async function nearestApplications(
  core: Core,
  recruiterId: string,
  where: SQL | undefined,
  query: ApplicationQuery,
) {
  const isNarrowed = query.callId ?? query.projectId ?? query.artistId ?? query.from ?? query.to;
  const measured = isNarrowed
    ? measure(core, where)
    : await nearestOfAll(core, recruiterId, where, query);
  return queryRows<{ id: string }>(
    core.db,
    sql`select id from (${measured}) as measured order by km, id limit ${query.pageSize} offset ${offsetOf(query)}`,
  );
}
