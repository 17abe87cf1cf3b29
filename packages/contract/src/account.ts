import * as z from 'zod';
import { geo, instant, text, webLink } from './common';

const EMAIL_MESSAGE = 'Enter an e-mail address.';
const PASSWORD_MESSAGE = 'Use 8 to 256 characters.';

const typedEmail = z.string(EMAIL_MESSAGE).trim().toLowerCase().max(254, EMAIL_MESSAGE);
const email = typedEmail.regex(/^[^\s@,;<>"]+@[^\s@,;<>".]+(\.[^\s@,;<>".]+)+$/, EMAIL_MESSAGE);
const password = z.string(PASSWORD_MESSAGE).min(8, PASSWORD_MESSAGE).max(256, PASSWORD_MESSAGE);

const currentPassword = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(256, PASSWORD_MESSAGE);
const code = z
  .string('Enter the eight-digit code.')
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{8}$/, 'Enter the eight-digit code.');

/** A secret that a device makes up once. With it, others' wrong passwords never lock it out. */
export const fromDevice = { deviceId: text(16, 128).optional() };

export const registerInput = z.object({ email, password });
/** Looser than registering, so that any wrong e-mail or password gets the same 401. */
export const loginInput = z.object({
  email: typedEmail.min(1, EMAIL_MESSAGE),
  password: currentPassword,
});
export type Credentials = z.infer<typeof loginInput>;

export const resetInput = z.object({ email });
export const resetConfirmInput = z.object({ email, code, password });
export type ResetConfirmInput = z.infer<typeof resetConfirmInput>;

export const confirmInput = z.object({ code });

export const passwordChangeInput = z.object({ currentPassword, password });
export type PasswordChangeInput = z.infer<typeof passwordChangeInput>;

export const session = z.object({ token: z.string() });
export type Session = z.infer<typeof session>;

export const COMPANY_TYPES = ['production', 'agency', 'brand', 'independent', 'other'] as const;
export type CompanyType = (typeof COMPANY_TYPES)[number];

export const businessProfileInput = z.object({
  companyName: text(2, 80),
  roleTitle: text(1, 80),
  companyType: z.enum(COMPANY_TYPES, 'Choose a company type.'),
  city: text(1, 120),
  geo,
  /** Absent keeps the logo; null removes it. */
  logoPath: text(1, 200).nullish(),
  website: webLink.nullish(),
  bio: text(0, 500).optional(),
});
export type BusinessProfileInput = z.infer<typeof businessProfileInput>;

export const businessProfileChanges = businessProfileInput.partial();
export type BusinessProfileChanges = z.infer<typeof businessProfileChanges>;

export const businessProfile = z.object({
  recruiterId: z.string(),
  companyName: z.string(),
  roleTitle: z.string(),
  companyType: z.enum(COMPANY_TYPES),
  city: z.string(),
  geo,
  logoPath: z.string().nullable(),
  logoUrl: z.string().nullable(),
  website: z.string().nullable(),
  bio: z.string(),
  complete: z.boolean(),
});
export type BusinessProfile = z.infer<typeof businessProfile>;

export const notifyPrefs = z.object({
  applications: z.boolean(),
  responses: z.boolean(),
  messages: z.boolean(),
});
export type NotifyPrefs = z.infer<typeof notifyPrefs>;

export const mailDigestInput = z.object({ enabled: z.boolean() });

export const pushTokenInput = z.object({ token: text(1, 512) });

export const me = z.object({
  id: z.string(),
  authUid: z.string(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  createdAt: instant,
  pushTokens: z.array(z.string()),
  notifyPrefs,
  /** Whether the account wants a digest, and whether this server sends any. */
  mailDigest: z.object({ enabled: z.boolean(), available: z.boolean() }),
  status: z.enum(['active', 'deleted']),
  profile: businessProfile.nullable(),
});
export type Me = z.infer<typeof me>;

export const health = z.object({
  status: z.literal('ok'),
  /** Set only by `callboard demo`, so that the app can label its data and offer the sign-in. */
  demo: loginInput.nullable(),
});
export type Health = z.infer<typeof health>;
