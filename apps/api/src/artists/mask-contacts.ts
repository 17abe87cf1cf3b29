import { LruMap } from 'toad-cache';
import { EMAIL_HINT, findEmails } from './masking/emails';
import { linkPaths } from './masking/links';
import { findPhones } from './masking/phones';
import { plainText, without, type Span } from './masking/plain-text';
import { findSpeltPhones, SPELT_HINT } from './masking/spelt-phones';

/** Holds no letter or digit, so it adds nothing to the search index. */
const MASK = '•••';
const TEXTS_REMEMBERED = 5000;

/** Too short to spell a number in words. Nearly every name, skill and city stops at this test. */
const SHORT_TEXT = 24;
const SHORT_HINT = /[\p{N}@＠﹫]|[^a-z]at[^a-z]|arr?oba|एट/iu;

const MAY_HOLD_CONTACT = new RegExp(
  String.raw`\p{N}(?:\P{N}{0,8}\p{N}){6}|[＠﹫]|${EMAIL_HINT}|${SPELT_HINT}`,
  'iu',
);

const masked = new LruMap<string>(TEXTS_REMEMBERED);

const inOrder = (spans: Span[]) => spans.sort(([a], [b]) => a - b);

function mask(written: string) {
  const { text, origins } = plainText(written);
  const prose = without(text, linkPaths(text));
  let result = '';
  let copiedTo = -1;
  for (const [start, end] of inOrder([
    ...findEmails(text),
    ...findPhones(prose),
    ...findSpeltPhones(prose),
  ])) {
    if (origins[start] > copiedTo)
      result += written.slice(Math.max(0, copiedTo), origins[start]) + MASK;
    copiedTo = Math.max(copiedTo, origins[end]);
  }
  return result + written.slice(Math.max(0, copiedTo));
}

/** Hides phone numbers and e-mail addresses, since all contact goes through messages. */
export function maskContacts(text: string): string {
  if (text.length < SHORT_TEXT && !SHORT_HINT.test(text)) return text;
  if (!MAY_HOLD_CONTACT.test(text)) return text;
  const result = masked.get(text) ?? mask(text);
  masked.set(text, result);
  return result;
}
