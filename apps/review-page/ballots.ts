import type { Rating } from '@callboard/contract';

export interface Ballot {
  vote?: Rating;
  comment: string;
  /** The server has it as it stands. */
  isSent: boolean;
}

const NAME_KEY = 'callboard.reviewer';
const memory = new Map<string, string>();

// A browser may refuse storage, or run out of it. Votes then last as long as the page.
function read(key: string) {
  try {
    return memory.get(key) ?? localStorage.getItem(key);
  } catch {
    return null;
  }
}

function write(key: string, value: string) {
  try {
    localStorage.setItem(key, value);
    memory.delete(key);
  } catch {
    memory.set(key, value);
  }
}

export const lastReviewer = () => read(NAME_KEY) ?? '';
export const rememberReviewer = (name: string) => write(NAME_KEY, name);

/** A reviewer's votes stay in their browser: asking the server by name would show anyone's. */
export function ballotsOf(reviewer: string) {
  const keyOf = (candidateId: string) => `${NAME_KEY}.${candidateId}.${reviewer.toLowerCase()}`;
  const get = (candidateId: string): Ballot =>
    JSON.parse(read(keyOf(candidateId)) ?? 'null') ?? { comment: '', isSent: false };
  return {
    reviewer,
    get,
    change: (candidateId: string, change: Partial<Ballot>) =>
      write(keyOf(candidateId), JSON.stringify({ ...get(candidateId), isSent: false, ...change })),
  };
}

export type Ballots = ReturnType<typeof ballotsOf>;
