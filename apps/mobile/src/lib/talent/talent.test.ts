import { readSearch, refine, skillTerms, withoutSkill, withSkill } from './search';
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

test('skills are added whole and removed one by one', () => {
  const skills = withSkill('stage combat', 'Hair, wigs');
  expect(skillTerms(skills)).toEqual(['stage combat', '"Hair, wigs"']);
  expect(withoutSkill(skills, 'hair, WIGS')).toBe('stage combat');
});

test('refining adds skills and languages, and replaces a range or place whole', () => {
  const search = { skills: 'kathak', lang: 'mr', ageMin: 20, ageMax: 30, from: 'me' };
  const more = { skills: 'odissi', lang: 'hi', ageMin: 40, lat: 1, lng: 2, city: 'Pune' };
  expect(refine(search, more)).toEqual({ ...more, skills: 'kathak, odissi', lang: 'mr,hi' });
});
