import * as z from 'zod';

export const PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
export const MAX_BULK_ARTISTS = 100;

export const id = z.string('Choose one.').min(1, 'Choose one.').max(128, 'This id is too long.');
export const idParams = z.object({ id: z.string() });
export const instant = z.iso.datetime({ offset: true, error: 'Enter a date and time.' });
export const calendarDate = z.iso.date('Enter a date.');

export const geo = z.object(
  {
    lat: z.number('Enter a latitude.').min(-90).max(90),
    lng: z.number('Enter a longitude.').min(-180).max(180),
  },
  'Choose a place.',
);
export type Geo = z.infer<typeof geo>;

/** Trimmed text, with messages that are fit to show beside a field. */
export function text(min: number, max: number) {
  const missing = 'Fill this in.';
  return z
    .string(missing)
    .trim()
    .min(min, min > 1 ? `Use at least ${min} characters.` : missing)
    .max(max, `Use at most ${max.toLocaleString('en')} characters.`);
}

export function wholeNumber(min: number, max: number) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

/** A number in a query string. A blank value counts as absent. */
export function queryNumber<T extends z.ZodType>(schema: T) {
  return z.preprocess((value) => {
    if (typeof value !== 'string') return value;
    return value.trim() === '' ? undefined : Number(value);
  }, schema);
}

const LINK_MESSAGE = 'Enter a web address, such as https://studio.example.';
// A word such as "none" or "n.a." names no site.
const STARTS_WITH_DOMAIN = /^(?:[^\s/?#@.:]+\.)+(?:[^\s/?#@.:]{2,}|\d)(?::\d+)?(?:[/?#]|$)/;
const WEB_ADDRESS = /^https?:\/\/[^\s/?#@.][^\s/?#@]*([/?#]\S*)?$/i;

/** An http(s) link or blank. A domain typed without a scheme gets https. */
export const webLink = text(0, 500)
  .overwrite((link) => (STARTS_WITH_DOMAIN.test(link) ? `https://${link}` : link))
  .refine((link) => link === '' || WEB_ADDRESS.test(link), LINK_MESSAGE);

export const pageQuery = z.object({
  page: queryNumber(wholeNumber(1, 1_000_000).default(1)),
  pageSize: queryNumber(wholeNumber(1, MAX_PAGE_SIZE).default(PAGE_SIZE)),
});
export type PageQuery = z.output<typeof pageQuery>;

export function pageOf<T extends z.ZodType>(item: T) {
  return z.object({ items: z.array(item), total: z.int(), page: z.int(), pageSize: z.int() });
}
export interface Page<T> {
  items: T[];
  total: number;
  page: number;
  pageSize: number;
}

export const QUOTAS = ['signups', 'new_contacts', 'cards'] as const;
export type Quota = (typeof QUOTAS)[number];

export const SIGN_OUT_REASONS = ['password_changed', 'signed_out', 'account_deleted'] as const;
export type SignOutReason = (typeof SIGN_OUT_REASONS)[number];

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** With `quota_reached`: which one, and when it starts again. */
  quota: z.enum(QUOTAS).optional(),
  resetsAt: instant.optional(),
  /** With a 401, when another device ended the session. */
  reason: z.enum(SIGN_OUT_REASONS).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;

export const acknowledged = z.object({ ok: z.literal(true) });
export const OK = { ok: true } as const;
