import { secret } from './secrets';

const CODE_LIFE_MS = 30 * 60_000;
const stored = secret('reset');

/** Reading the code means leaving the app, which a phone may then close. */
export const rememberReset = (email: string) =>
  stored.write(`${Date.now() + CODE_LIFE_MS} ${email}`);

export const forgetReset = () => stored.write(null);

/** The address whose code still works, if this device asked for one. */
export function pendingReset(): string | undefined {
  const [until, email] = stored.read()?.split(' ') ?? [];
  return Date.now() < Number(until) ? email : undefined;
}
