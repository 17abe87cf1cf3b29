import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { anArtist, PASSWORD, PROFILE } from '../testing/fixtures';
import type { TestApi } from '../testing/test-api';
import type { JsonSchema, Operation } from './operations';
import { daysAhead, type Studio } from './studio';

export interface Request {
  id?: string;
  query?: unknown;
  body?: unknown;
}

const RECORD_BEHIND: Record<string, string> = {
  shortlist: 'shortlistId',
  pipeline: 'candidateId',
  'saved-searches': 'savedSearchId',
  'review-links': 'reviewLinkId',
  review: 'reviewToken',
};

/** The name of the id that a path's `:id` stands for: `callId` for `/calls/:id`. */
export function idNameOf({ path }: Operation) {
  const collection = /([^/]+)\/:(?:id|token)/.exec(path)?.[1];
  return collection && (RECORD_BEHIND[collection] ?? collection.replace(/s$/, 'Id'));
}

/** Valid values for the fields whose schemas do not say enough, by name. */
const fieldValues = (studio: Studio): Record<string, unknown> => ({
  ...studio.ids,
  notContactedFor: studio.ids.callId,
  refId: studio.ids.applicationId,
  fromMessageId: studio.ids.messageId,
  exceptId: studio.ids.slotId,
  callIds: [studio.ids.callId],
  ids: [studio.ids.candidateId],
  requestIds: [studio.ids.requestId],
  pipelineIds: [studio.ids.candidateId],
  applicationIds: [studio.ids.applicationId],
  artistId: studio.newArtistId,
  artistIds: [studio.newArtistId],
  artists: [anArtist()],
  email: `${randomUUID()}@example.com`,
  password: PASSWORD,
  code: '12345678',
  deviceId: randomUUID(),
  category: 'actor',
  categoryId: 'actor',
  languages: ['hi'],
  lang: 'hi',
  gender: 'female',
  exp: 'mid',
  ...PROFILE.geo,
  ageMin: 20,
  ageMax: 40,
  heightMin: 100,
  heightMax: 220,
  radiusKm: 50,
  facets: true,
  nearMisses: true,
  near: '18.52,73.86',
  preferLang: 'ta',
  like: studio.newArtistId,
  // Blank, so that a search with every parameter still finds the studio's artist.
  ...{ credit: '', tag: '', after: '', newOnly: false },
  start: daysAhead(3),
  end: daysAhead(4),
  slots: [{ slotId: studio.ids.slotId, start: studio.slotStart }],
  deadline: daysAhead(30).slice(0, 10),
  timeZone: 'Asia/Kolkata',
  website: 'https://studio.example',
  videoLink: 'https://meet.example/room',
});

export type Fill = 'required' | 'all';

function sample(
  schema: JsonSchema | boolean,
  values: Record<string, unknown>,
  fill: Fill,
): unknown {
  if (typeof schema === 'boolean') return 'text';
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  if (choice) return sample(choice, values, fill);
  const fixed = schema.const ?? schema.examples?.[0] ?? schema.enum?.at(-1) ?? schema.default;
  if (fixed !== undefined && fixed !== '') return fixed;
  if (schema.type === 'object') {
    return Object.fromEntries(
      Object.entries(schema.properties ?? {})
        .filter(([name]) => fill === 'all' || schema.required?.includes(name))
        .map(([name, field]) => {
          // A made-up id would be refused, and the route would pass every guard untested.
          if (/Ids?$/.test(name) && !(name in values))
            throw new Error(`Add ${name} to fieldValues.`);
          return [name, values[name] ?? sample(field, values, fill)];
        }),
    );
  }
  if (schema.type === 'array') return [sample([schema.items ?? true].flat()[0], values, fill)];
  if (schema.type === 'boolean') return true;
  if (schema.type === 'integer' || schema.type === 'number')
    return Math.max(1, schema.minimum ?? 1);
  if (schema.format === 'date') return values.deadline;
  return schema.format === 'date-time' ? values.start : 'text';
}

/** A request that the studio's recruiter could send, with `swaps` in place of fields of that name. */
export function requestFor(
  operation: Operation,
  studio: Studio,
  fill: Fill,
  swaps: Record<string, unknown> = {},
): Request {
  const own = operation.access === 'reviewer' && { candidateId: studio.ids.sharedId };
  const values: Record<string, unknown> = { ...fieldValues(studio), ...own, ...swaps };
  const idName = idNameOf(operation);
  return {
    id:
      idName && String(swaps.id ?? (idName === 'artistId' ? studio.artistId : studio.ids[idName])),
    query: operation.query && sample(operation.query, values, fill),
    body: operation.body && sample(operation.body, values, fill),
  };
}

/** The fields that name one of the studio's own records. */
export function ownedFields(studio: Studio) {
  const ids = Object.values(studio.ids);
  return Object.entries(fieldValues(studio)).filter(([, value]) =>
    [value].flat().some((each) => typeof each === 'string' && ids.includes(each)),
  );
}

export async function send(
  api: TestApi,
  { method, path }: Operation,
  { id = '', query = {}, body }: Request,
  token: string | undefined,
  headers: Record<string, string> = {},
) {
  const pairs = Object.entries(Object(query)).flatMap(([name, value]) =>
    [value].flat().map((each): [string, string] => [name, String(each)]),
  );
  const filledPath = path.replace(/:\w+|\*/g, () => encodeURIComponent(id.toWellFormed()));
  const response = await fetch(`${api.url}${filledPath}?${new URLSearchParams(pairs)}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: JSON.stringify(body),
  });
  const isStream = response.headers.get('content-type')?.includes('event-stream');
  if (isStream) await response.body?.cancel();
  return { status: response.status, text: isStream ? '' : await response.text() };
}

/** Every row of every table that holds one of these strings, as `table (values)`. */
export async function rowsHolding({ db }: TestApi, needles: string[]): Promise<string[]> {
  const tables = await db
    .select({ name: sql<string>`tablename` })
    .from(sql`pg_tables where schemaname = 'public'`);
  const everyRow = sql.join(
    tables.map(
      ({ name }) => sql`select ${name} || ' ' || t::text as line from ${sql.identifier(name)} t`,
    ),
    sql` union all `,
  );
  const rows = await db
    .select({ line: sql<string>`line` })
    .from(sql`(${everyRow}) as lines where line ~ ${needles.join('|')} order by line`);
  return rows.map(({ line }) => line);
}
