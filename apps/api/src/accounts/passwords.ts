import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose accented letters.
const canonical = (password: string) => password.normalize('NFKC');

/** argon2id, at the library's default cost. */
export const hashPassword = (password: string) => hash(canonical(password));

export const matchesPassword = (passwordHash: string, password: string) =>
  verify(passwordHash, canonical(password));
