import type { Invite } from '@callboard/contract';
import { formatAgo, formatLastDay } from '@/lib/format';

export const reminderOf = (name: string, callTitle: string | null, expiresAt: string) =>
  `Hello ${name}, we would still love to see you for ${callTitle}. Your invite is open until ${formatLastDay(expiresAt)}. Could you let us know?`;

/** "Sent 2 d ago · Expires 20 Mar", or when it was answered. */
export function describeInvite({ status, sentAt, expiresAt, respondedAt }: Invite) {
  if (respondedAt) return `Answered ${formatAgo(respondedAt)}`;
  const sent = `Sent ${formatAgo(sentAt)}`;
  return status === 'sent' ? `${sent} · Expires ${formatLastDay(expiresAt)}` : sent;
}
