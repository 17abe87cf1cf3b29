import type { FastifyBodyParser, FastifyInstance } from 'fastify';
import { tooLarge } from './errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route's own parser has checked the body, off the event loop. */
    checksOwnBody?: boolean;
  }
}

export const MAX_BODY_BYTES = 1024 * 1024;
/** Parsing and checking cost by the value, not by the byte. The largest real body has half this. */
const MAX_VALUES = 5000;
const MAX_NESTING = 64;

/** The next quote that an even number of backslashes comes before. */
function endOfString(text: string, start: number) {
  for (let at = text.indexOf('"', start + 1); at >= 0; at = text.indexOf('"', at + 1)) {
    let escapes = 0;
    while (text[at - escapes - 1] === '\\') escapes++;
    if (escapes % 2 === 0) return at;
  }
  return text.length;
}

/** Counts what JSON text holds without parsing it, and stops as soon as that is too much. */
export function refuseCrowdedJson(text: string, maxValues = MAX_VALUES) {
  let [values, nesting] = [0, 0];
  for (let at = 0; at < text.length; at++) {
    const character = text[at];
    if (character === '"') at = endOfString(text, at);
    else if (character === ']' || character === '}') nesting--;
    else if (character === '[' || character === '{' || character === ',') {
      if (character !== ',' && ++nesting > MAX_NESTING) {
        throw tooLarge(`Nest lists and objects at most ${MAX_NESTING} deep.`);
      }
      if (++values > maxValues) {
        throw tooLarge(`Send at most ${maxValues.toLocaleString('en')} values at a time.`);
      }
    }
  }
}

export function readJsonBodies(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  const parse: FastifyBodyParser<string> = (request, text, done) => {
    // Many clients send a JSON content type on requests that have no body.
    if (text === '') return done(null, undefined);
    try {
      refuseCrowdedJson(text);
    } catch (error) {
      return done(error as Error);
    }
    void parseJson(request, text, done);
  };
  app.addContentTypeParser('application/json', { parseAs: 'string' }, parse);
}
