import { MAX_SEARCH_TEXT, printWording, type SkillsRequest } from '@callboard/contract';
import { phraseOf } from '../text/words';
import type { SkillIndex } from './facets/skill-index';
import { skillNamed } from './facets/skill-words';

/** A role's skills as a search says them: "riding" finds Horse riding, and "Kathak" no Kathakali. */
export function readSkills(role: SkillsRequest, index: SkillIndex) {
  const termsOf = (text: string) =>
    skillNamed(index, phraseOf(text))?.terms ?? [{ text, whole: true }];
  function print(skills: string[] = []): string {
    const wording = printWording({
      needs: skills.filter(phraseOf).map(termsOf),
    });
    return wording.length > MAX_SEARCH_TEXT ? print(skills.slice(0, -1)) : wording;
  }
  return { skills: print(role.skills), prefer: print(role.niceSkills) };
}
