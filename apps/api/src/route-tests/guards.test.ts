import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { errorBody } from '@callboard/contract';
import fc from 'fast-check';
import { afterEach, describe, expect, test } from 'vitest';
import { ARTIST_API_KEY, PASSWORD, PROFILE } from '../testing/fixtures';
import { codeIn } from '../testing/mail';
import { apiWithOperations } from './operations';
import { idNameOf, ownedFields, requestFor, rowsHolding, send } from './requests';
import {
  ARTIST_POINT,
  castRole,
  CONTACT_DETAILS,
  daysAhead,
  imageForm,
  openStudio,
} from './studio';

const { api, operations } = await apiWithOperations();
afterEach(() => api.setTime());

const FILLS = ['required', 'all'];
const ENDS_SESSION = ['POST /auth/logout', 'DELETE /account'];
const UNPAGED = ['GET /dashboard/running-order', 'GET /pipeline/board', 'POST /dashboard/history'];
const forRecruiters = operations.filter(({ access }) => access === 'recruiter');
const repeatable = forRecruiters.filter(({ name }) => !ENDS_SESSION.includes(name));
const reads = forRecruiters.filter(
  ({ method, path }) => method === 'GET' || /(history|preview)$/.test(path),
);
const each = (list) => test.each(list.map((operation) => [operation.name, operation]));

const aboutArtistOf = ({ artistId }) => ({
  artistId,
  artistIds: [artistId],
  q: 'Meera',
  text: 'Meera',
});

/** Everything that the recruiter can read, with and without filters, about their artist. */
async function readEverything(studio) {
  const replies = [];
  for (const operation of reads) {
    for (const fill of FILLS) {
      const request = requestFor(operation, studio, fill, aboutArtistOf(studio));
      const { status, text } = await send(api, operation, request, studio.recruiter.token);
      replies.push({ route: operation.name, fill, status, text });
    }
  }
  const feed = await fetch(studio.feedUrl);
  return [
    ...replies,
    { route: 'GET /calendar/:token.ics', status: feed.status, text: await feed.text() },
  ];
}

const routesShowing = (replies, secrets) =>
  replies.filter(({ text }) => secrets.some((each) => text.includes(each))).map((r) => r.route);

describe('access', () => {
  test('only these routes are open to anyone', () => {
    const open = operations.filter(({ access }) => access === 'public' || access === 'sign-in');
    expect(open.map(({ name }) => name).sort()).toMatchInlineSnapshot(`
      [
        "GET /calendar/:token.ics",
        "GET /health",
        "GET /media/:name",
        "GET /openapi.json",
        "GET /requests/:id/files/:name",
        "GET /unsubscribe",
        "POST /auth/login",
        "POST /auth/register",
        "POST /auth/reset",
        "POST /auth/reset/confirm",
        "POST /unsubscribe",
      ]
    `);
  });

  test("a route refuses no token, a wrong one, and the other side's", async () => {
    const studio = await openStudio(api);
    const otherSide = { recruiter: ARTIST_API_KEY, 'artist-app': studio.recruiter.token };
    for (const operation of operations.filter(({ access }) => access in otherSide)) {
      for (const token of [undefined, 'wrong', otherSide[operation.access]]) {
        await api.db.execute('delete from throttles');
        const { status } = await send(api, operation, requestFor(operation, studio, 'all'), token);
        expect.soft(status, operation.name).toBe(401);
      }
    }
  });

  // Without this, a 404 below could mean only that the request was badly made.
  test('the owner can read through every route', async () => {
    const replies = await readEverything(await openStudio(api));
    expect(replies.filter(({ status }) => status !== 200)).toEqual([]);
  });
});

describe("another recruiter's records", async () => {
  const [owner, stranger] = [await openStudio(api), await openStudio(api)];
  const secrets = [owner.marker, ...Object.values(owner.ids)];
  // The stranger may save a search that quotes a call's id, which gives no access to the call.
  // They may also ask a question that quotes the marker.
  const isStrangers = (row) =>
    (row.startsWith('saved_searches') && !row.includes(owner.recruiter.id)) ||
    (row.startsWith('requests') && !Object.values(owner.ids).some((id) => row.includes(id)));
  const ownersRows = async () =>
    (await rowsHolding(api, secrets)).filter((row) => !isStrangers(row));
  const before = await ownersRows();

  each(repeatable)('are out of reach of %s', async (_name, operation) => {
    const fields = [...ownedFields(owner), ['id', owner.ids[idNameOf(operation)]]];
    const attempts = [...fields.map((field) => [field]), fields].map(Object.fromEntries);
    attempts.push(aboutArtistOf(owner), { q: owner.marker, text: owner.marker });
    const sent = new Set();
    for (const fill of FILLS) {
      for (const swaps of attempts) {
        // The stranger's own records must outlast these attempts.
        if (operation.method === 'DELETE' && !swaps.id) continue;
        const request = requestFor(operation, stranger, fill, swaps);
        const asText = JSON.stringify(request);
        const used = [...secrets, owner.artistId, 'Meera'].filter((secret) =>
          asText.includes(secret),
        );
        const isHarmlessWrite = used.length === 0 && operation.method !== 'GET';
        if (sent.has(fill + used) || isHarmlessWrite) continue;
        sent.add(fill + used);

        const { status, text } = await send(api, operation, request, stranger.recruiter.token);
        expect(status, asText).toBeLessThan(500);
        if (secrets.includes(request.id)) expect([404, 422], asText).toContain(status);
        const revealed = secrets.filter(
          (secret) => text.includes(secret) && !used.includes(secret),
        );
        expect(revealed, asText).toEqual([]);
      }
    }
    expect(await ownersRows()).toEqual(before);
  });
});

describe('odd input', async () => {
  const studio = await openStudio(api);
  const ODD_VALUES = [
    ...['', ' ', '\0', 'a\0b', '\ud800', '\udfff😀', '%', '_', '\\', "'", '"', '$1', '{}', '../..'],
    ...['__proto__', 'constructor', 'toString', 'NaN', 'Infinity', '1e999', 'é'.repeat(700)],
    ...['0000-01-01', '0001-01-01T00:00:00+23:59', '9999-12-31', '9999-12-31T23:59:59-23:59'],
    ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '2027-02-30', daysAhead(1e6)],
    ...[0, -1, 0.5, -0.0000001, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308, true, null],
    ...[[], ['a', 'b'], [null], [['a']], {}, JSON.parse('{"__proto__":{"a":1},"constructor":1}')],
  ];
  const pathsIn = (value, at = []) => [
    at,
    ...(value && typeof value === 'object'
      ? Object.entries(value).flatMap(([key, child]) => pathsIn(child, [...at, key]))
      : []),
  ];
  const replaced = (value, [key, ...rest], odd) =>
    key === undefined
      ? odd
      : Object.assign(structuredClone(value), { [key]: replaced(value[key], rest, odd) });
  const takesInput = operations.filter(
    (operation) => operation.query || operation.body || /[:*]/.test(operation.path),
  );

  each(takesInput)('never breaks %s', async (_name, operation) => {
    const token = operation.access === 'artist-app' ? ARTIST_API_KEY : studio.recruiter.token;
    const requests = FILLS.map((fill) => ({ id: '', ...requestFor(operation, studio, fill) }));
    const targets = requests.flatMap((request) =>
      pathsIn(request)
        .filter((at) => at.length > 1 || at[0] === 'id' || (at[0] === 'body' && operation.body))
        .filter((at) => at[0] !== 'id' || /[:*]/.test(operation.path))
        .map((at) => ({ request, at })),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...targets),
        fc.constantFrom(...ODD_VALUES),
        async ({ request, at }, odd) => {
          const value = at[0] === 'id' ? JSON.stringify(odd).replace(/^"|"$/g, '') : odd;
          const oddRequest = replaced(
            request,
            at,
            at[0] === 'id' && typeof odd === 'string' ? odd : value,
          );
          const { status, text } = await send(api, operation, oddRequest, token);
          expect(status).toBeLessThan(500);
          if (status >= 400) errorBody.parse(JSON.parse(text));
        },
      ),
      { seed: 7, numRuns: Number(process.env.ODD_INPUT_RUNS ?? 40), endOnFailure: true },
    );
  });
});

describe('conventions', () => {
  test('every route that answers in JSON declares its reply', () => {
    const undeclared = operations.filter(({ replies }) => Object.keys(replies).length === 0);
    expect(undeclared.map(({ name }) => name).sort()).toMatchInlineSnapshot(`
      [
        "GET /media/:name",
        "GET /openapi.json",
        "GET /requests/:id/files/:name",
        "GET /review/:token/files/:name",
      ]
    `);
  });

  test('a list says its total, page and page size', async () => {
    const lists = (await readEverything(await openStudio(api)))
      .filter(({ route }) => !/\.(csv|ics)$/.test(route))
      .map(({ route, text }) => ({ route, reply: JSON.parse(text || '{}') }))
      .filter(({ route, reply }) => reply.items && !UNPAGED.includes(route));
    expect(lists.length).toBeGreaterThan(20);
    for (const { route, reply } of lists) {
      const count = expect.any(Number);
      expect.soft(reply, route).toMatchObject({ total: count, page: 1, pageSize: count });
    }
  });

  const creates = operations.filter(
    ({ method, access, name }) =>
      method === 'POST' && access !== 'sign-in' && !ENDS_SESSION.includes(name),
  );
  each(creates)('%s happens once per Idempotency-Key', async (_name, operation) => {
    const studio = await openStudio(api);
    const client = operation.access === 'artist-app' ? api.artistApp : studio.recruiter;
    const headers = { 'idempotency-key': randomUUID() };
    const { id, body = operation.path.endsWith('/media') ? await imageForm() : undefined } =
      requestFor(operation, studio, 'required');
    const post = () => client.post(operation.path.replace(/:id|:token/, id), body, headers);

    if (operation.path.endsWith('/regrets')) await castRole(studio);
    const first = await post();
    expect(first.status, JSON.stringify(first.body)).toBe('201' in operation.replies ? 201 : 200);
    const rows = await rowsHolding(api, Object.values(studio.ids));
    expect(await post()).toMatchObject({ status: first.status, body: first.body });
    expect(await rowsHolding(api, Object.values(studio.ids))).toEqual(rows);
  });
});

describe('privacy', () => {
  test("no reply holds an artist's point or contact details, or a hidden artist's name", async () => {
    const studio = await openStudio(api);
    const name = studio.stageName.split(' ')[1];
    const shown = await readEverything(studio);
    expect(routesShowing(shown, [name])).toEqual(
      expect.arrayContaining([
        'GET /notifications',
        'GET /pipeline/export.csv',
        'GET /calendar/:token.ics',
      ]),
    );
    const point = Object.values(ARTIST_POINT).flatMap((degrees) => [
      `${degrees}`,
      `:${degrees.toFixed(2)}`,
    ]);
    expect(routesShowing(shown, [...point, ...CONTACT_DETAILS])).toEqual([]);

    await api.db.execute(`update artists set visible = false where id = '${studio.artistId}'`);
    expect(routesShowing(await readEverything(studio), [name])).toEqual([]);
  });

  test('logs hold no token, password, reset code, text or coordinates', async () => {
    const studio = await openStudio(api);
    const { email, token } = studio.recruiter;
    await readEverything(studio);
    await api.anonymous.post('/auth/login', { email, password: PASSWORD });
    await api.anonymous.post('/auth/reset', { email });
    const mail = (await filesHolding(email)).map(({ content }) => content).join();
    const code = codeIn(mail, 'reset');
    const reset = await api.anonymous.post('/auth/reset/confirm', {
      email,
      code,
      password: PASSWORD,
    });
    expect(reset.status).toBe(200);

    const secrets = [token, reset.body.token, ARTIST_API_KEY, PASSWORD, `"${code}"`, studio.marker];
    secrets.push(
      studio.ids.reviewToken,
      path.basename(studio.feedUrl, '.ics'),
      ...[PROFILE.geo, ARTIST_POINT].flatMap((point) => Object.values(point).map(String)),
    );
    expect(api.logLines.length).toBeGreaterThan(reads.length);
    expect(api.logLines.filter((line) => secrets.some((each) => line.includes(each)))).toEqual([]);
  });

  test('on day 28 after deletion, no table or file holds anything of the recruiter', async () => {
    const { recruiter, marker, ids } = await openStudio(api);
    const traces = [marker, ids.recruiterId, ids.logoPath, ids.sidesPath];
    const logoFiles = async () =>
      (await allFiles()).filter((file) => file.includes(path.parse(ids.logoPath).name));
    await recruiter.post('/projects', { title: marker }, { 'idempotency-key': marker });
    await api.anonymous.post('/auth/reset', { email: recruiter.email });
    expect(await logoFiles()).not.toEqual([]);
    expect(await filesHolding(marker)).not.toEqual([]);

    await recruiter.delete('/account');
    await api.setTime(daysAhead(28.001));
    await api.sweep();

    // Until it is next pruned, the change log holds the random id, which now leads nowhere.
    const rows = await rowsHolding(api, traces);
    expect(rows.filter((row) => !row.startsWith('changes '))).toEqual([]);
    expect([...(await logoFiles()), ...(await filesHolding(marker))]).toEqual([]);
  });
});

async function allFiles() {
  const entries = await readdir(api.context.settings.dataDir, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter((entry) => entry.isFile())
    .map((file) => path.join(file.parentPath, file.name));
}

async function filesHolding(text) {
  const files = await Promise.all(
    (await allFiles()).map(async (file) => ({ file, content: await readFile(file, 'latin1') })),
  );
  return files.filter(({ content }) => content.includes(text));
}
