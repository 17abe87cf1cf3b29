import { find } from 'linkifyjs';
import type { Span } from './plain-text';

/** These links are a phone number or an address in themselves. */
const OPENS_A_CHAT =
  /^(?:\w+:\/\/)?(?:[\w-]+\.)?(?:wa\.me|whatsapp\.com|t\.me|signal\.me|viber\.\w+|zalo\.me)\/|[?&](?:phone|tel)=/;
const PATH = /(?<![:/])[/?]/;
/** Only a word this long with a slash can be a link with a path. The bound keeps the search linear. */
const MAY_BE_LINK = /(?<!\S)(?=[^\s/]{0,200}\/)\S{8,}/g;

/** The paths of ordinary links, whose long numbers name a video or a page. */
export function linkPaths(text: string): Span[] {
  return [...text.matchAll(MAY_BE_LINK)].flatMap(({ 0: word, index }) =>
    find(word, 'url').flatMap(({ value, start, end }): Span[] => {
      const path = value.search(PATH);
      return path < 0 || OPENS_A_CHAT.test(value) ? [] : [[index + start + path, index + end]];
    }),
  );
}
