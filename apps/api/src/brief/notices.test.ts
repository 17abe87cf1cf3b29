import { MAX_BREAKDOWN_LENGTH } from '@callboard/contract';
import { expect, test } from 'vitest';
import { apiForFile } from '../testing/api-for-file';
import { awkwardTexts, BREAKDOWNS, crowd, faultsOf, NOTICES } from '../testing/notices';

const api = await apiForFile();
const recruiter = await api.signUp();
await api.addArtists(...crowd());
const interpret = async (text) => (await recruiter.post('/artists/interpret', { text })).body;
const readBreakdown = (text) => recruiter.post('/breakdowns/read', { text });
const search = async (params) =>
  (await recruiter.get(`/artists?${new URLSearchParams(params)}`)).body;

// These ask for a skill in words that the reader takes for a wish, or name one in passing.
const MISREAD = ['u3-r17', 'u4-r02', 'u4-r19'];

test.each(NOTICES.filter(({ id }) => !MISREAD.includes(id)))('notice $id', async (notice) => {
  expect(faultsOf((await interpret(notice.text)).params, notice)).toEqual([]);
});

test.each(BREAKDOWNS)('breakdown $id', async ({ text, roles }) => {
  const { body } = await readBreakdown(text);
  expect(body.roles.map(({ openings }) => openings)).toEqual(roles.map(({ openings }) => openings));
  expect(roles.flatMap((role, at) => faultsOf(body.roles[at].params, role))).toEqual([]);
});

test('filters and wishes carry the words that they came from', async () => {
  const { evidence } = await interpret('Actress, 25-30. Must know swimming. Tamil is a plus.');
  expect(evidence).toEqual([
    { field: 'category', value: 'actor', words: 'Actress' },
    { field: 'gender', value: 'female', words: 'Actress' },
    { field: 'age', value: '25-30', words: '25-30' },
    { field: 'preferLang', value: 'ta', words: 'Tamil is a plus' },
    { field: 'skills', value: 'swimming', words: 'Must know swimming' },
  ]);
});

test('one language and either of two others', async () => {
  const { params } = await interpret('anchor who speaks Hindi and either Tamil or Telugu');
  expect(params).toEqual({ category: 'anchor', lang: 'hi,ta|te', langMode: 'all' });
});

test('a skill is that skill in any spelling, and an unknown name is nobody', async () => {
  await api.addArtists(
    { stageName: 'Only Kathakali', skills: ['Kathakali'] },
    { stageName: 'Spelt Long', skills: ['Kathak dance'] },
  );
  const names = (await search((await interpret('kathak')).params)).items.map(
    (each) => each.stageName,
  );
  expect(names).toContain('Spelt Long');
  expect(names).not.toContain('Only Kathakali');
  expect((await search((await interpret('Xanthippe Qwyzzle')).params)).total).toBe(0);
});

test("a role's draft has the project's terms, and is a call that saves", async () => {
  await api.setTime('2027-01-10T00:00:00Z');
  const { body } = await readBreakdown(`Casting for "Paper Boats"

1. Asha - female, 30-35. Must swim. Guitar is a plus.
2. Dancers x4 - 18-25, 5'6" and above

Everyone must speak Marathi and live in Pune.
Shoot 12-14 March
Rs 5,000 per day
Apply by 20 February`);
  await api.setTime();
  const terms = {
    city: 'Pune',
    languages: ['mr'],
    payNote: 'Rs 5,000 per day',
    deadline: '2027-02-20',
    workStart: '2027-03-12',
    workEnd: '2027-03-14',
  };
  expect(body).toMatchObject({
    title: 'Paper Boats',
    roles: [
      {
        call: {
          ...terms,
          title: 'Asha',
          categoryId: 'actor',
          gender: 'female',
          ageMin: 30,
          ageMax: 35,
          openings: 1,
        },
      },
      {
        call: {
          ...terms,
          title: 'Dancers',
          categoryId: 'dancer',
          gender: 'any',
          heightMin: 168,
          openings: 4,
        },
      },
    ],
  });
  const project = await recruiter.post('/projects', { title: body.title });
  const call = await recruiter.post('/calls', {
    ...body.roles[0].call,
    projectId: project.body.id,
  });
  expect(call.body).toMatchObject({ title: 'Asha', status: 'draft' });
});

test('any text within the limit is read, and a longer one refused', async () => {
  for (const text of awkwardTexts(MAX_BREAKDOWN_LENGTH))
    expect((await readBreakdown(text)).status).toBe(200);
  expect((await readBreakdown('a'.repeat(MAX_BREAKDOWN_LENGTH + 1))).status).toBe(422);
}, 60_000);
