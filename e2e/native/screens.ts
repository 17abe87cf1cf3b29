import type { Records } from './support/account';

export interface Visit {
  url: string;
  /** Text that is there once the screen has loaded its records. */
  shows: string | RegExp;
  /** Ways to open a sheet or a panel: the controls to tap in turn, then text that it shows. */
  opens?: [...taps: (string | RegExp)[], shows: string | RegExp][];
  signedOut?: boolean;
}

const LONG_NAME = /^Lakshmipriya/;

/** How to visit each route file under `apps/mobile/app`. `addRecords` makes what they show. */
export const SCREENS: Record<string, (records: Records) => Visit> = {
  index: () => ({ url: '/', shows: 'Needs you' }),
  '+not-found': () => ({ url: '/nowhere', shows: 'No such page' }),
  'sign-in': () => ({ url: '/sign-in', shows: 'Forgot password?', signedOut: true }),
  'reset-password': () => ({ url: '/reset-password', shows: 'Locked out?', signedOut: true }),
  'business-profile': () => ({
    url: '/business-profile',
    shows: 'Company name',
    opens: [[/^City:/, 'Use my location']],
  }),
  settings: () => ({
    url: '/settings',
    shows: 'Push notifications',
    opens: [[/^Slots in your calendar/, 'Make a link']],
  }),
  notifications: () => ({ url: '/notifications', shows: LONG_NAME }),

  dashboard: () => ({
    url: '/dashboard',
    shows: 'Needs you',
    opens: [['Account menu', 'Sign out']],
  }),
  'needs-you': () => ({ url: '/needs-you', shows: /Asha Rao/ }),
  'open-calls': () => ({ url: '/open-calls', shows: 'Lead actor' }),
  find: () => ({ url: '/find?q=asha', shows: /^Search all talent|^One field|Asha Rao/ }),
  pipeline: ({ call }) => ({
    url: `/pipeline?callId=${call.id}`,
    shows: LONG_NAME,
    opens: [[/^Select Laksh/, '1 selected']],
  }),
  'candidates/[id]': ({ call }) => ({
    url: `/candidates/${encodeURIComponent(`${call.id}:long`)}`,
    shows: LONG_NAME,
    opens: [['Decide', /^Hold, /, 'Hold and send']],
  }),
  'review-links': () => ({
    url: '/review-links',
    shows: /^Leela Menon voted on/,
  }),
  reviewing: ({ call }) => ({
    url: `/reviewing?callId=${call.id}&stage=applied`,
    shows: LONG_NAME,
  }),

  breakdown: () => ({ url: '/breakdown', shows: 'The notice' }),
  talent: () => ({
    url: '/talent',
    shows: 'Asha Rao',
    opens: [
      [/^Filters/, 'Height'],
      [/^Browse/, 'Browse by category'],
      [/^Sort by/, 'Sort by'],
      ['Search talent', 'Cancel'],
    ],
  }),
  'artists/[id]': () => ({
    url: '/artists/asha',
    shows: 'Monsoon Steps',
    opens: [
      ['Shortlist', 'Private note'],
      ['Invite to audition', 'Casting call'],
      ['Message', 'New message'],
      ['Schedule', 'Length in minutes'],
      [/^View photo 1/, '1 of 2'],
    ],
  }),
  compare: () => ({ url: '/compare?a=asha&b=kabir&c=long', shows: 'Kabir Shah' }),
  'saved-searches': () => ({
    url: '/saved-searches',
    shows: 'Kathak dancers',
    opens: [[/^Rename/, 'Rename search']],
  }),

  projects: () => ({ url: '/projects', shows: 'Monsoon Letters' }),
  'projects/new': () => ({ url: '/projects/new', shows: 'Create project' }),
  'projects/[id]': ({ call }) => ({
    url: `/projects/${call.projectId}`,
    shows: 'Lead actor',
    opens: [['Project options', 'Delete project']],
  }),
  'projects/[id]/edit': ({ call }) => ({
    url: `/projects/${call.projectId}/edit`,
    shows: 'Save changes',
  }),
  'projects/[id]/cast': ({ call }) => ({
    url: `/projects/${call.projectId}/cast`,
    shows: 'Lead actor',
  }),
  calls: () => ({ url: '/calls', shows: 'Lead actor' }),
  'calls/new': ({ call }) => ({
    url: `/calls/new?projectId=${call.projectId}`,
    shows: 'Save draft',
    opens: [[/^Category:/, /^Dancer/]],
  }),
  'calls/[id]': ({ call }) => ({ url: `/calls/${call.id}`, shows: call.description }),
  'calls/[id]/edit': ({ call }) => ({ url: `/calls/${call.id}/edit`, shows: 'Save changes' }),
  applications: () => ({ url: '/applications', shows: LONG_NAME }),
  'applications/[id]': ({ application }) => ({
    url: `/applications/${application.id}`,
    shows: application.coverNote,
  }),
  shortlist: ({ call }) => ({
    url: `/shortlist?projectId=${call.projectId}`,
    shows: 'Asha Rao',
    opens: [[/^Edit note/, 'Up for']],
  }),
  requests: ({ call }) => ({ url: `/requests?callId=${call.id}`, shows: 'Can you swim?' }),
  'requests/[id]': ({ request }) => ({ url: `/requests/${request.id}`, shows: 'Can you swim?' }),
  invites: () => ({ url: '/invites', shows: 'Kabir Shah' }),
  'invites/[id]': ({ invite }) => ({ url: `/invites/${invite.id}`, shows: invite.message }),

  schedule: () => ({
    url: '/schedule',
    shows: 'Asha Rao',
    opens: [['New slot', 'Choose an artist']],
  }),
  'running-order': ({ slot }) => ({
    url: `/running-order?date=${new Date(slot.start).toLocaleDateString('sv')}`,
    shows: 'Asha Rao',
    opens: [
      ['Print the running order', 'Share as PDF'],
      [/show marks$/, /^Private note/, 'Save note'],
    ],
  }),
  slots: ({ call }) => ({ url: `/slots?callId=${call.id}`, shows: 'Asha Rao' }),
  'slots/[id]': ({ slot }) => ({
    url: `/slots/${slot.id}`,
    shows: slot.place,
    opens: [['Reschedule', 'Length in minutes']],
  }),
  messages: () => ({ url: '/messages', shows: 'Which day?' }),
  'messages/[id]': ({ threadId }) => ({ url: `/messages/${threadId}`, shows: 'Which day?' }),
};
