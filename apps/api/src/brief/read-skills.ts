import { MAX_SEARCH_TEXT, printWording, type SkillsRequest } from '@callboard/contract';
import { wordsOf } from '../text/words';
import type { SkillIndex } from './facets/skill-index';

/** A role's skills as a search says them: "riding" finds Horse riding, and "Kathak" no Kathakali. */
export function readSkills(role: SkillsRequest, index: SkillIndex) {
  function termsOf(text: string) {
    const words = wordsOf(text);
    const skill =
      index.named(words, true) ?? (words.length === 1 ? index.holding(words[0]) : undefined);
    return skill?.terms ?? [{ text, whole: true }];
  }
  function print(skills: string[] = []): string {
    const wording = printWording({
      needs: skills.filter((text) => wordsOf(text).length > 0).map(termsOf),
    });
    return wording.length > MAX_SEARCH_TEXT ? print(skills.slice(0, -1)) : wording;
  }
  return { skills: print(role.skills), prefer: print(role.niceSkills) };
}
