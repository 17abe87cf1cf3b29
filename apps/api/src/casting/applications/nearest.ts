import { EARTH_RADIUS_KM, type ApplicationQuery } from '@callboard/contract';
import { and, eq, isNull, sql, type Column, type SQL } from 'drizzle-orm';
import type { Core } from '../../core';
import { queryRows } from '../../db/database';
import { applications, artists, businessProfiles, calls, sortKeys } from '../../db/schema';
import { offsetOf } from '../../http/routes';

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
 * One page of the applications that meet `where`, nearest first and hidden artists last. The caller
 * has caught the sort keys up. Only applications whose call was deleted have none, and are measured.
 */
export function nearestApplications(
  core: Core,
  recruiterId: string,
  where: SQL | undefined,
  query: ApplicationQuery,
) {
  const upToPage = sql`order by km, id limit ${offsetOf(query) + query.pageSize}`;
  const keys = query.callId
    ? eq(sortKeys.callId, query.callId)
    : eq(sortKeys.recruiterId, recruiterId);
  return queryRows<{ id: string }>(
    core.db,
    sql`(select ${applications.id} as id, distance_km as km from ${sortKeys} join ${applications} using (call_id, artist_id)
        where ${and(keys, where)} ${upToPage})
      union all (${measure(core, and(where, isNull(applications.callId)))} ${upToPage})
      order by km, id limit ${query.pageSize} offset ${offsetOf(query)}`,
  );
}
