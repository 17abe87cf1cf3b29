import { expect, test } from 'vitest';
import { apiForFile } from '../../testing/api-for-file';
import { aCall, artistActions, inviteArtist, publishCall } from '../../testing/workflow';

const api = await apiForFile();
const artists = artistActions(api.artistApp);
const bornAged = (age) => new Date().getUTCFullYear() - age;

const NEEDS = {
  gender: 'female',
  ageMin: 20,
  ageMax: 30,
  heightMin: 160,
  heightMax: 175,
  languages: ['hi', 'mr'],
  langMode: 'all',
  skills: ['Kathak', 'riding'],
  niceSkills: ['Fencing'],
  workStart: '2031-03-01',
  workEnd: '2031-03-09',
};

test('a role’s needs block no application, and each row says what is missed', async () => {
  const me = await api.signUp();
  const call = await publishCall(me, {
    ...NEEDS,
    skills: ['Kathak', 'KATHAK', 'riding'],
    niceSkills: ['kathak', 'Fencing'],
  });
  expect(call).toMatchObject({ ...NEEDS, listed: true });
  const fits = {
    gender: 'female',
    birthYear: bornAged(30),
    heightCm: 160,
    languages: ['mr', 'hi'],
  };
  const ids = await api.addArtists(
    { ...fits, stageName: 'A', skills: ['Kathak dance', 'Horse Riding'] },
    { ...fits, stageName: 'B', heightCm: null, languages: ['hi'], skills: ['Kathakali', 'Riding'] },
    {
      stageName: 'C',
      categories: ['model'],
      gender: 'male',
      birthYear: bornAged(31),
      heightCm: 176,
      languages: [],
      skills: [],
    },
  );
  for (const id of ids) await artists.apply(call.id, id);
  const misses = async (path) => (await me.get(path)).body.items.map((row) => row.misses);
  const expected = [
    [],
    ['No height given', 'No Marathi', 'No Kathak'],
    [
      'Not listed as actor',
      'Not listed as female',
      'Older than 30',
      'Over 175 cm',
      'No Hindi',
      'No Marathi',
      'No Kathak',
      'No riding',
    ],
  ];
  expect(await misses('/pipeline?sort=name')).toEqual(expected);
  expect(await misses(`/applications?artistId=${ids[1]}`)).toEqual([expected[1]]);

  await me.patch(`/calls/${call.id}`, {
    langMode: 'any',
    skills: [],
    heightMin: null,
    heightMax: null,
  });
  const [, second, third] = await misses('/pipeline?sort=name');
  expect([second, third.at(-1)]).toEqual([[], 'No Hindi or Marathi']);

  const backwards = await me.patch(`/calls/${call.id}`, { workEnd: '2031-02-01' });
  expect(Object.keys(backwards.body.fields)).toEqual(['workEnd']);
});

test('a role’s skills find those who meet them, and no others', async () => {
  const me = await api.signUp();
  const [rider] = await api.addArtists(
    { skills: ['Odissi dance', 'Camel trekking'] },
    { skills: ['Odissimo', 'Trekking'] },
  );
  const { body } = await me.post('/skills/read', {
    skills: ['odissi', 'Camel'],
    niceSkills: ['%'],
  });
  const found = (await me.get(`/artists?${new URLSearchParams(body)}`)).body.items;
  expect(found.map(({ id }) => id)).toEqual([rider]);
});

test('an invite-only call is unlisted, and only those invited can read the role and apply', async () => {
  const me = await api.signUp();
  const role = { description: 'A secret pilot', payNote: '₹9,000 a day', workStart: '2031-03-01' };
  const call = await publishCall(me, { ...role, listed: false });
  const [invited, stranger] = await api.addArtists({}, {});
  await inviteArtist(me, call.id, invited);

  const listed = (await api.artistApp.get('/artist-app/calls?pageSize=100')).body;
  expect(listed.items.map(({ id }) => id)).not.toContain(call.id);
  expect(listed.total).toBe(listed.items.length);
  const inbox = await api.artistApp.get(`/artist-app/artists/${invited}/inbox`);
  expect(inbox.body.invites[0].role).toMatchObject(role);
  const apply = (artistId) =>
    api.artistApp.post('/artist-app/applications', { callId: call.id, artistId });
  expect((await apply(stranger)).body.code).toBe('invite_only');
  expect((await apply(invited)).status).toBe(201);
});

test('a copy is a draft with the same needs and nobody in it', async () => {
  const me = await api.signUp();
  const call = await publishCall(me, NEEDS);
  await artists.apply(call.id, (await api.addArtists({}))[0]);
  await me.patch(`/calls/${call.id}`, { status: 'closed' });
  const { status, body } = await me.post(`/calls/${call.id}/copy`);
  expect(status).toBe(201);
  expect(body).toMatchObject({ ...NEEDS, title: call.title, status: 'draft', applicationCount: 0 });
  expect(body.id).not.toBe(call.id);
});

test('a breakdown’s drafts are made together or not at all', async () => {
  const me = await api.signUp();
  const calls = ['Meera', 'Arjun'].map((title) => aCall({ title }));
  const broken = [aCall({ categoryId: 'juggler' }), ...calls];
  expect((await me.post('/calls/drafts', { projectTitle: 'Tide', calls: broken })).status).toBe(
    422,
  );
  expect((await me.get('/projects')).body.total).toBe(0);

  const { body } = await me.post('/calls/drafts', { projectTitle: 'Tide', calls });
  expect(body).toMatchObject({ title: 'Tide', status: 'draft', callCount: 2 });
  const made = (await me.get(`/calls?projectId=${body.id}`)).body.items;
  expect(made.map(({ title }) => title)).toEqual(['Meera', 'Arjun']);
});
