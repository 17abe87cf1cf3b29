import type {
  BusinessProfileChanges,
  BusinessProfileInput,
  Credentials,
  Me,
} from '@callboard/contract';
import type { QueryClient } from '@tanstack/react-query';
import * as account from '@/services/account';
import * as logo from '@/services/logo';
import { meQuery } from './useMe';
import { defineWrite } from './write';

export { signOut } from '@/services/sign-out';
export { pickLogo } from '@/services/logo';

const changeMe = (client: QueryClient, change: (me: Me) => Partial<Me>) =>
  client.setQueryData(meQuery.queryKey, (me) => me && { ...me, ...change(me) });

export const signIn = defineWrite({
  send: ({ route, ...credentials }: Credentials & { route: 'login' | 'register' }, key) =>
    route === 'login' ? account.signIn(credentials) : account.register(credentials, key),
  touches: [],
});

export const requestResetCode = defineWrite({ send: account.requestResetCode, touches: [] });
export const resetPassword = defineWrite({ send: account.resetPassword, touches: [] });
export const deleteAccount = defineWrite({ send: account.deleteAccount, touches: [] });
export const uploadLogo = defineWrite({ send: logo.uploadLogo, touches: [] });
export const changePassword = defineWrite({ send: account.changePassword, touches: [] });
export const signOutOthers = defineWrite({ send: account.signOutOthers, touches: [] });
export const resendConfirmation = defineWrite({ send: account.resendConfirmation, touches: [] });

export const confirmEmail = defineWrite({
  send: account.confirmEmail,
  touches: [],
  keep: (client) => changeMe(client, () => ({ emailConfirmed: true })),
});

export const saveProfile = defineWrite({
  send: (input: { created: BusinessProfileInput } | { changes: BusinessProfileChanges }) =>
    'created' in input
      ? account.createProfile(input.created)
      : account.changeProfile(input.changes),
  // Distances are measured from the business.
  touches: ['me', 'applications', 'candidates'],
  keep: (client, profile) => changeMe(client, () => ({ profile })),
});

export const saveNotifyPrefs = defineWrite({
  send: account.saveNotifyPrefs,
  touches: [],
  keep: (client, _saved, change) =>
    changeMe(client, (me) => ({ notifyPrefs: { ...me.notifyPrefs, ...change } })),
});

export const saveMailDigest = defineWrite({
  send: account.saveMailDigest,
  touches: [],
  keep: (client, _saved, enabled) =>
    changeMe(client, (me) => ({ mailDigest: { ...me.mailDigest, enabled } })),
});
