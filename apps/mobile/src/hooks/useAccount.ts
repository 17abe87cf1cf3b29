import type { Credentials } from '@callboard/contract';
import * as account from '@/services/account';
import * as logo from '@/services/logo';
import { meQuery } from './useMe';
import { defineWrite } from './write';

export { signOut } from '@/services/account';
export { pickLogo } from '@/services/logo';

export const signIn = defineWrite({
  send: ({ route, ...credentials }: Credentials & { route: 'login' | 'register' }) =>
    account.signIn(route, credentials),
  touches: [],
});

export const requestResetCode = defineWrite({ send: account.requestResetCode, touches: [] });
export const resetPassword = defineWrite({ send: account.resetPassword, touches: [] });
export const deleteAccount = defineWrite({ send: account.deleteAccount, touches: [] });
export const uploadLogo = defineWrite({ send: logo.uploadLogo, touches: [] });

export const saveProfile = defineWrite({
  send: account.saveProfile,
  // Distances are measured from the business.
  touches: ['me', 'applications', 'candidates'],
  keep: (client, profile) =>
    client.setQueryData(meQuery.queryKey, (me) => me && { ...me, profile }),
});

export const saveNotifyPrefs = defineWrite({
  send: account.saveNotifyPrefs,
  touches: [],
  keep: (client, _saved, change) =>
    client.setQueryData(
      meQuery.queryKey,
      (me) => me && { ...me, notifyPrefs: { ...me.notifyPrefs, ...change } },
    ),
});
