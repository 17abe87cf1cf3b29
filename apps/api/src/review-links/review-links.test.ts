import { candidateIdOf } from '@callboard/contract';
import { afterEach, expect, test } from 'vitest';
import { apiForFile } from '../testing/api-for-file';
import { apiClient } from '../testing/client';
import { anArtist } from '../testing/fixtures';
import { statusOf, upload } from '../testing/media-files';
import { reviewerAt, shareCandidates } from '../testing/review-links';
import { artistActions, askArtist, publishCall, uploadTake } from '../testing/workflow';
import { MAX_REVIEWERS } from './votes';

const api = await apiForFile();
const site = apiClient(api.origin);
const artists = artistActions(api.artistApp);
const DAY = 86_400_000;
afterEach(() => api.setTime());

/** A recruiter whose call these artists have applied to, and a link to all of them. */
async function share(...people) {
  const me = await api.signUp();
  const call = await publishCall(me);
  const added = people.map((person) => anArtist(person));
  expect((await api.artistApp.put('/artist-app/artists', { artists: added })).status).toBe(200);
  for (const { id } of added) await artists.apply(call.id, id, 'A cover note');
  const ids = added.map(({ id }) => candidateIdOf(call.id, id));
  const link = await shareCandidates(me, ids);
  const votesOn = async (id) => (await me.get(`/pipeline/${encodeURIComponent(id)}`)).body.votes;
  return { me, call, added, ids, link, votesOn, reviewer: reviewerAt(api.anonymous, link.token) };
}

const named = (...names) => names.map((stageName) => ({ stageName }));
const namesOf = (people) => people.map(({ stageName }) => stageName);
const hide = (id) => api.db.execute(`update artists set visible = false where id = '${id}'`);

test('a link shows the chosen, in the chosen order, and nothing private', async () => {
  const skills = ['Kathak', 'Ring 98200 12345'];
  const { me, call, added, ids } = await share({ skills }, ...named('Ben', 'Chitra', 'Unchosen'));
  const other = await publishCall(me, { title: 'The friend' });
  await artists.apply(other.id, added[0].id);
  await me.post('/pipeline/bulk', { ids, note: 'A private note', rating: 'no' });
  const chosen = [ids[2], candidateIdOf(other.id, added[0].id), ids[0], ids[1], ids[2]];
  const { token, url } = await shareCandidates(me, chosen);
  expect(url).toBe(`${api.origin}/review/${token}`);

  const { body } = await api.anonymous.get(`/review/${token}`);
  expect(body).toMatchObject({ title: 'First choices', companyName: 'Marigold Casting' });
  expect(body.roles.map(({ title, candidates }) => [title, ...namesOf(candidates)])).toEqual([
    ['Lead actor', 'Chitra', 'Asha Rao', 'Ben'],
    ['The friend', 'Asha Rao'],
  ]);
  expect(Object.keys(body.roles[0].candidates[0]).sort().join(' ')).toBe(
    'age city credits heightCm id languages photoFullUrl photoUrl portfolio reels skills stageName takes',
  );
  const shown = JSON.stringify(body) + (await site.get(`/review/${token}`)).body;
  const secrets = ['A private note', 'A cover note', 'Unchosen', '98200', call.id, added[0].id];
  expect(secrets.filter((secret) => shown.includes(secret))).toEqual([]);
});

test('a link needs a profile, known candidates and a lifetime of at most 90 days', async () => {
  const { me, ids, link } = await share({});
  const attempt = async (changes, client = me) =>
    (await client.post('/review-links', { title: 'A', pipelineIds: ids, ...changes })).status;
  expect(await attempt({ expiresInDays: 91 })).toBe(422);
  expect(await attempt({ pipelineIds: Array(201).fill(ids[0]) })).toBe(422);
  expect(await attempt({ pipelineIds: [...ids, 'nobody'] })).toBe(404);
  expect(await attempt({}, await api.signUp({ profile: false }))).toBe(403);

  const expiry = Date.parse(link.expiresAt);
  expect(expiry - Date.parse(link.createdAt)).toBe(14 * DAY);
  await api.setTime(expiry - 1);
  expect(await statusOf(link.url)).toBe(200);
  await api.setTime(expiry);
  expect(await statusOf(link.url)).toBe(404);
  expect((await me.get('/review-links')).body.items).toMatchObject([{ status: 'expired' }]);
});

test('files open only through the link, and end with it or when their artist hides', async () => {
  const photoPath = (await upload(api.artistApp, '/artist-app/media')).path;
  const [reel, take, otherTake] = await Promise.all([1, 2, 3].map(() => uploadTake(api.artistApp)));
  const { me, call, added, link, reviewer } = await share(
    { photoPath, portfolio: [{ path: photoPath }], reels: [{ path: reel, durationSec: 2 }] },
    { stageName: 'Ben', photoPath },
  );
  for (const [role, path] of [
    [call, take],
    [await publishCall(me), otherTake],
  ]) {
    await artists.answerRequest((await askArtist(me, role.id, added[0].id)).id, {
      takes: [{ path }],
    });
  }
  const [asha, ben] = await reviewer.candidates();
  expect(asha.takes).toHaveLength(1);
  const urlsOf = (candidate) => JSON.stringify(candidate).match(/http[^"]+/g);
  const statuses = async (candidate) => [
    ...new Set(await Promise.all(urlsOf(candidate).map(statusOf))),
  ];
  expect(urlsOf(asha)).toHaveLength(8);
  expect(await statuses(asha)).toEqual([200]);
  expect(JSON.stringify(asha)).not.toMatch(new RegExp([photoPath, reel, take].join('|')));
  const part = await fetch(asha.takes[0].url, { headers: { range: 'bytes=0-9' } });
  expect([part.status, part.headers.get('cache-control')]).toEqual([206, 'no-store']);
  const strangers = (await share({})).link.token;
  expect(await statusOf(asha.photoUrl.replace(link.token, strangers))).toBe(404);

  await hide(added[0].id);
  expect(namesOf(await reviewer.candidates())).toEqual(['Ben']);
  expect((await reviewer.vote(asha.id, 'yes')).status).toBe(404);
  expect([await statuses(asha), await statuses(ben)]).toEqual([[404], [200]]);
  await me.delete(`/review-links/${link.id}`);
  expect(await statuses(ben)).toEqual([404]);
});

test('a reviewer has one vote a candidate, and the pipeline sorts by votes', async () => {
  const { me, ids, link, reviewer, votesOn } = await share(
    ...named('No', 'None', 'Maybe', 'Yes', 'Twice'),
  );
  const [no, , maybe, yes, twice] = await reviewer.candidates();
  await reviewer.vote(no.id, 'yes', { comment: 'At first sight' });
  await reviewer.vote(no.id, 'no', { reviewer: ' leela  MENON ' });
  await reviewer.vote(maybe.id, 'maybe');
  await reviewer.vote(yes.id, 'yes');
  await reviewer.vote(twice.id, 'yes');
  await reviewer.vote(twice.id, 'yes', { reviewer: 'Farhan', comment: 'Agreed' });

  expect(await votesOn(ids[0])).toMatchObject([{ vote: 'no', comment: '' }]);
  expect(await votesOn(ids[4])).toEqual([
    { reviewer: 'Farhan', vote: 'yes', comment: 'Agreed' },
    { reviewer: 'Leela Menon', vote: 'yes', comment: '' },
  ]);
  const { items } = (await me.get('/pipeline?sort=votes')).body;
  expect(namesOf(items.map((row) => row.artist))).toEqual(['Twice', 'Yes', 'Maybe', 'None', 'No']);
  expect(JSON.stringify(await reviewer.candidates())).not.toMatch(/Farhan|Agreed/);

  const second = reviewerAt(api.anonymous, (await shareCandidates(me, [ids[2]])).token);
  expect((await second.vote(yes.id, 'no')).status).toBe(404);
  await second.vote((await second.candidates())[0].id, 'yes');
  expect(await votesOn(ids[2])).toMatchObject([{ vote: 'yes' }]);

  await me.delete(`/review-links/${link.id}`);
  expect((await me.get(`/review-links/${link.id}`)).body).toMatchObject({
    status: 'revoked',
    candidateCount: 5,
    reviewers: [{ name: 'Farhan', votes: 1 }, { votes: 3 }],
  });
});

test('a link takes votes under only so many names', async () => {
  const { reviewer } = await share({});
  const [{ id }] = await reviewer.candidates();
  const vote = (name) => reviewer.vote(id, 'yes', { reviewer: `Reviewer ${name}` });
  await Promise.all(Array.from({ length: MAX_REVIEWERS }, (_, name) => vote(name)));
  expect((await vote('too many')).body.code).toBe('too_many_reviewers');
  expect((await vote(0)).status).toBe(200);
});

test('someone shared with no role keeps their place and votes once they have one', async () => {
  const { me, call, votesOn } = await share({});
  const [artistId] = await api.addArtists({ stageName: 'Ben' });
  const entry = (await me.post('/shortlist', { projectId: call.projectId, artistId })).body;
  const [row] = (await me.get(`/pipeline?artistId=${artistId}`)).body.items;
  const reviewer = reviewerAt(api.anonymous, (await shareCandidates(me, [row.id])).token);
  const [{ id }] = await reviewer.candidates();
  await reviewer.vote(id, 'yes');

  await me.patch(`/shortlist/${entry.id}`, { callIds: [call.id] });
  expect(await reviewer.candidates()).toMatchObject([{ id }]);
  expect(await votesOn(candidateIdOf(call.id, artistId))).toMatchObject([{ vote: 'yes' }]);
});

test('links and votes go with the artist, the call and the account', async () => {
  const { me, call, added, ids, link, reviewer, votesOn } = await share({}, {});
  for (const { id } of await reviewer.candidates()) await reviewer.vote(id, 'yes');
  await shareCandidates(me, [ids[0]]);
  await api.artistApp.delete(`/artist-app/artists/${added[0].id}`);
  expect([await votesOn(ids[0]), (await votesOn(ids[1])).length]).toEqual([[], 1]);
  expect((await me.get('/review-links')).body.items).toMatchObject([{ id: link.id }]);

  await me.patch(`/calls/${call.id}`, { status: 'closed' });
  await me.delete(`/calls/${call.id}`);
  expect((await me.get('/review-links')).body.total).toBe(0);
  const left = await api.db.execute(`select from votes where recruiter_id = '${me.id}'`);
  expect(left.rows).toEqual([]);

  const leaving = await share({});
  await leaving.me.delete('/account');
  expect(await statusOf(leaving.link.url)).toBe(404);
});

test("the page keeps users' text as text, and fetching it is no opening", async () => {
  const text = `<img src=x onerror="go()">`;
  const credits = [{ title: text, role: text, year: 2020 }];
  const { me, ids } = await share({ stageName: text, city: text, skills: [text], credits });
  const link = await shareCandidates(me, ids, { title: `</title>${text}` });
  const { body, headers } = await site.get(`/review/${link.token}`);
  expect(body).toContain('&lt;img src=x onerror=&quot;go()&quot;&gt;');
  expect(body).not.toMatch(/<img src=x|onerror="/);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': expect.stringContaining('noindex'),
    'content-security-policy': expect.stringMatching(/^default-src 'none'(?!.*unsafe)/),
  });
  expect(await statusOf(api.origin + /\/review\/fonts\/[\w.-]+/.exec(body)[0])).toBe(200);

  const openedAt = async () => (await me.get(`/review-links/${link.id}`)).body.openedAt;
  expect(await statusOf(link.previewUrl)).toBe(200);
  expect(await openedAt()).toBeNull();
  await api.anonymous.post(`/review/${link.token}/visits`);
  expect(await openedAt()).not.toBeNull();

  for (const token of [link.token.slice(1), '%00']) {
    const ended = await site.get(`/review/${token}`);
    expect([ended.status, ended.headers.get('content-type')]).toEqual([
      404,
      'text/html; charset=utf-8',
    ]);
  }
  expect(api.logLines.join()).not.toContain(link.token.slice(1));
});
