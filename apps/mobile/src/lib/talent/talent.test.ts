import { criteriaOf, describe as inWords, wordsBehind } from './criteria';
import { demandsOf, needing, replacing, whole } from './demands';
import { placesOf, withPlaces } from './places';
import { refine } from './refine';
import { readSearch, tidy } from './search';
import { readAge, readHeight, readRadius } from './typed-numbers';

test.each([
  ['170', 170],
  ['170 CM', 170],
  ['1,70 m', 170],
  ["5'7", 170],
  ['5’7”', 170],
  ['5 ft 7 in', 170],
  ['6', 183],
  ['5.7', NaN],
  ["5'13", NaN],
  ['tall', NaN],
  ['999', NaN],
])('the height %s is %d cm', (typed, cm) => expect(readHeight(typed)).toBe(cm));

test('ages and radii outside the API’s limits are not read', () => {
  expect(['25', '25 yrs', '-1', '2.5', '151'].map(readAge)).toEqual([25, 25, NaN, NaN, NaN]);
  expect(['5', '7,5 km', '4', '501'].map(readRadius)).toEqual([5, 7.5, NaN, NaN]);
});

test('a mangled link keeps whatever still makes sense', () => {
  const route = {
    category: 'actor',
    ageMin: '40',
    ageMax: '20',
    heightMin: 'x',
    lat: '19',
    radiusKm: '10',
    sort: 'distance',
    gender: 'Female,robot',
  };
  expect(readSearch(route)).toEqual({
    category: 'actor',
    gender: 'female',
    ageMin: 20,
    ageMax: 40,
  });
  expect(readSearch({ from: 'me', lat: '19', lng: '72' })).toEqual({ from: 'me' });
});

const chipsOf = (search) => criteriaOf(search, { category: String, language: String });

test('skills are added whole and removed one by one', () => {
  const search = needing('skills', whole('Hair, wigs'))({ skills: 'kathak|odissi -ballet' });
  expect(search.skills).toBe('kathak|odissi "Hair, wigs" -ballet');
  const [ballet] = demandsOf(search, 'skills');
  expect(replacing('skills', ballet)(search).skills).toBe('"Hair, wigs" kathak|odissi');
});

test('every chip that turns keeps its place, and turns back', () => {
  const search = {
    skills: 'acting yoga',
    lang: 'hi,ta|te',
    langMode: 'all',
    lat: 1,
    lng: 2,
    city: 'Pune',
    radiusKm: 50,
  };
  const words = ['Acting', 'Yoga', 'hi', 'ta or te', 'Within 50 km of Pune'];
  expect(chipsOf(search).map(inWords)).toEqual(words);
  words.forEach((label, at) => {
    const wished = tidy(chipsOf(search)[at].turn(search));
    const turned = at === 4 ? 'Near Pune (nice)' : `${label} (nice)`;
    expect(chipsOf(wished).map(inWords)).toEqual(words.with(at, turned));
    expect(chipsOf(tidy(chipsOf(wished)[at].turn(wished))).map(inWords)).toEqual(words);
  });
});

test('a wish keeps its words when it turns into a must, and a changed range loses them', () => {
  const evidence = [
    { field: 'prefer', value: '"Horse riding"', words: 'riding a plus' },
    { field: 'age', value: '20-30', words: 'in her 20s' },
  ];
  const chips = chipsOf({ ageMin: 20, ageMax: 35, skills: '"Horse riding"' });
  expect(chips.map((chip) => wordsBehind(chip, evidence))).toEqual(['', 'riding a plus']);
});

test('the device’s point is never written among several places', () => {
  const pune = { lat: 18.52, lng: 73.86, city: 'Pune' };
  const search = tidy(withPlaces({ radiusKm: 25 }, [pune, { from: 'me' }, pune]));
  expect(search).toEqual({ from: 'me', near: '18.52,73.86', nearNames: 'Pune', radiusKm: 25 });
  expect(tidy(withPlaces(search, placesOf(search).slice(1)))).toEqual({ ...pune, radiusKm: 25 });
});

test('refining adds skills and languages, and replaces a range or place whole', () => {
  const search = { skills: 'kathak', lang: 'mr', ageMin: 20, ageMax: 30, from: 'me' };
  const more = { skills: 'odissi', lang: 'hi', ageMin: 40, lat: 1, lng: 2, city: 'Pune' };
  const both = { skills: 'kathak odissi', lang: 'mr,hi', langMode: 'all' };
  expect(tidy(refine(search, more))).toEqual({ ...more, ...both });
});
