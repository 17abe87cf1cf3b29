import { MAX_SEARCH_TEXT, type BriefReading } from '@callboard/contract';
import { readAge, readStageOfLife } from './age';
import { findPurposes, ignoreAsides, ignoreReferences } from './asides';
import { readCategory } from './category';
import type { Draft, Knowledge } from './draft';
import { isGlue } from './english';
import { describesRole, readGender } from './gender';
import { readHeight } from './height';
import { readLanguages } from './language';
import { readLevel, readYearsOfExperience } from './level';
import { correctBriefWords } from './misspellings';
import { readDistance, readPlace } from './place';
import { readFullNames, readLeftoverWords, readLongSkills, readQuotes } from './search-words';
import { Sentence } from './sentence';

function joinWithinLimit(terms: string[], separator: string) {
  const kept = [...new Set(terms)];
  while (kept.join(separator).length > MAX_SEARCH_TEXT) kept.pop();
  return kept.join(separator) || undefined;
}

const ignoredWords = (sentence: Sentence) =>
  sentence
    .unread()
    .filter((span) => !sentence.keys(span).split(' ').every(isGlue))
    .map((span) => sentence.text(span).replace(/ ([-/+]) /g, '$1'));

/** Turns a typed brief into a valid search. The least ambiguous readings take their words first. */
export async function readBrief(text: string, knowledge: Knowledge): Promise<BriefReading> {
  const sentence = new Sentence(text);
  const draft: Draft = {
    ...knowledge,
    sentence,
    params: {},
    place: null,
    nearMeKm: null,
    corrections: [],
    skills: [],
    names: [],
  };

  correctBriefWords(draft);
  await readQuotes(draft);
  const purposes = findPurposes(draft);
  ignoreAsides(draft);
  ignoreReferences(draft);

  const distance = readDistance(draft);
  readYearsOfExperience(draft);
  readHeight(draft);
  readAge(draft);

  await readFullNames(draft);
  const skillSpans = readLongSkills(draft, purposes);
  readPlace(draft, distance);
  readLanguages(draft, purposes);
  const impliedGender = await readCategory(draft, purposes);

  for (const purpose of purposes) if (!describesRole(draft, purpose)) sentence.ignore(purpose);
  readGender(draft, impliedGender, purposes);
  readStageOfLife(draft);
  for (const purpose of purposes) sentence.ignore(purpose);
  readLevel(draft);
  await readLeftoverWords(draft, skillSpans);

  const { params, place, nearMeKm, corrections, skills, names } = draft;
  params.skills = joinWithinLimit(skills, ', ');
  params.q = joinWithinLimit(names, ' ');
  const [places, ignored] = [place ? [place] : [], ignoredWords(sentence)];
  return { params, place, places, evidence: [], nearMeKm, corrections, ignored, roleCount: 1 };
}
