import type { Quota } from '@callboard/contract';
import { HttpError } from './errors';

export interface Reset {
  resetsAt: string;
  waitSeconds: number;
}

const relative = new Intl.RelativeTimeFormat('en');

function inWords(seconds: number) {
  const minutes = Math.ceil(seconds / 60);
  return minutes > 90
    ? relative.format(Math.round(minutes / 60), 'hour')
    : relative.format(minutes, 'minute');
}

/** A 429 that says when it ends. `sentence` is handed words such as "in 5 hours". */
export class LimitError extends HttpError {
  constructor(code: string, sentence: (when: string) => string, reset: Reset, quota?: Quota) {
    super(429, code, sentence(inWords(reset.waitSeconds)));
    this.details = quota && { quota, resetsAt: new Date(reset.resetsAt).toISOString() };
    this.headers = { 'retry-after': reset.waitSeconds };
  }
}

const COUNTED = { new_contacts: 'new contacts', cards: 'search results and profiles' };

/** How an account stands against a daily quota that it asked too much of. */
export interface Shortfall extends Reset {
  quota: keyof typeof COUNTED;
  limit: number;
  left: number;
  emailConfirmed: boolean;
}

export function quotaReached({ quota, limit, left, emailConfirmed, ...reset }: Shortfall) {
  const allowance = `today's limit of ${limit.toLocaleString('en')} ${COUNTED[quota]}`;
  const fact =
    left > 0
      ? `This would pass ${allowance}, with ${left.toLocaleString('en')} left.`
      : `You have reached ${allowance}.`;
  const cure = emailConfirmed ? '' : ' Confirm your e-mail address in Settings for ten times more.';
  return new LimitError(
    'quota_reached',
    (when) => `${fact} It resets ${when}.${cure}`,
    reset,
    quota,
  );
}
