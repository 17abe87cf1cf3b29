import path from 'node:path';
import * as z from 'zod';
import { OperatorError } from './operator-error';

function integer(min: number, max: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

const url = (protocol: RegExp, example: string) =>
  z.string().regex(protocol, `must look like ${example}`);

const environment = z.object({
  PORT: integer(0, 65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: url(/^https?:\/\/[^\s/?#@]+\/?$/, 'https://casting.example.com').optional(),
  DATA_DIR: z.string().default('.callboard'),
  DATABASE_URL: url(/^postgres(ql)?:\/\//, 'postgres://user:password@host/database').optional(),
  ARTIST_API_KEY: z.string().optional(),
  SMTP_URL: url(/^smtps?:\/\//, 'smtp://user:password@host:587').optional(),
  MAIL_FROM: z.string().default('Callboard <callboard@localhost>'),
  RATE_LIMIT_PER_MINUTE: integer(1, 1_000_000_000).default(600),
  SIGNUPS_PER_HOUR: integer(0, 1_000_000_000).default(10),
  NEW_CONTACTS_PER_DAY: integer(0, 1_000_000_000).default(1000),
  CARDS_PER_DAY: integer(0, 1_000_000_000).default(100_000),
  ARTIST_POINT_DECIMALS: integer(0, 7).default(2),
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

export const SETTINGS_HELP = `  PORT                   4000
  HOST                   127.0.0.1
  PUBLIC_URL             the address in mail and shared links
  DATA_DIR               .callboard
  DATABASE_URL           a PostgreSQL server; unset: the embedded database
  ARTIST_API_KEY         unset: the artist routes are off
  SMTP_URL, MAIL_FROM    unset: mail goes to DATA_DIR/outbox
  RATE_LIMIT_PER_MINUTE  600 requests per recruiter
  SIGNUPS_PER_HOUR       10 per client address; 0 closes registration
  NEW_CONTACTS_PER_DAY   1000 per account; a tenth until its address is confirmed
  CARDS_PER_DAY          100000 search results and profiles, likewise
  ARTIST_POINT_DECIMALS  2, about 1 km
  TRUST_PROXY            true, or the proxy's addresses
  LOG_LEVEL              info, warn, error or silent`;

export function readSettings(env: Record<string, string | undefined>) {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    throw new OperatorError(`The setting ${String(issue.path[0])} ${issue.message}.`);
  }
  const values = parsed.data;
  return {
    port: values.PORT,
    host: values.HOST,
    publicUrl: values.PUBLIC_URL?.replace(/\/$/, ''),
    dataDir: path.resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    artistApiKey: values.ARTIST_API_KEY,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    signupsPerHour: values.SIGNUPS_PER_HOUR,
    newContactsPerDay: values.NEW_CONTACTS_PER_DAY,
    cardsPerDay: values.CARDS_PER_DAY,
    artistPointDecimals: values.ARTIST_POINT_DECIMALS,
    trustProxy: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings>;
