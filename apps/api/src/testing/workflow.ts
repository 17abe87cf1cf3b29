import type {
  Application,
  ArtistRequest,
  CastingCall,
  Invite,
  Message,
  Project,
  SlotWithOverlaps,
} from '@callboard/contract';
import type { ApiClient } from './client';
import { MUMBAI } from './fixtures';
import { sampleFile, upload } from './media-files';

type Changes = Record<string, unknown>;

const HOUR = 3_600_000;

/** The reply's body, or an error that says why the step was refused. */
export async function bodyOf<Body>(request: ReturnType<ApiClient['get']>): Promise<Body> {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`Refused with ${status}: ${JSON.stringify(body)}`);
  return body;
}

export const hoursFromNow = (hours: number) => new Date(Date.now() + hours * HOUR).toISOString();

/** A valid call body, less its `projectId`: in Mumbai, with a deadline in 30 days. */
export const aCall = (changes: Changes = {}) => ({
  title: 'Lead actor',
  categoryId: 'actor',
  gender: 'any',
  ageMin: 20,
  ageMax: 40,
  city: 'Mumbai',
  geo: MUMBAI,
  mode: 'in_person',
  deadline: hoursFromNow(30 * 24).slice(0, 10),
  openings: 1,
  ...changes,
});

/** Valid slot details: a 30-minute audition in 24 hours. */
export const aSlot = (changes: Changes = {}) => ({
  type: 'audition',
  start: hoursFromNow(24),
  durationMin: 30,
  ...changes,
});

export const addProject = (recruiter: ApiClient, title = 'Monsoon Letters') =>
  bodyOf<Project>(recruiter.post('/projects', { title }));

/** A draft, in a new project unless `projectId` is given. */
export async function draftCall(recruiter: ApiClient, changes: Changes = {}) {
  const projectId = changes.projectId ?? (await addProject(recruiter)).id;
  return bodyOf<CastingCall>(recruiter.post('/calls', aCall({ ...changes, projectId })));
}

export async function publishCall(recruiter: ApiClient, changes: Changes = {}) {
  const { id } = await draftCall(recruiter, changes);
  return bodyOf<CastingCall>(recruiter.patch(`/calls/${id}`, { status: 'published' }));
}

export const inviteArtist = (
  recruiter: ApiClient,
  callId: string,
  artistId: string,
  changes: Changes = {},
) => bodyOf<Invite>(recruiter.post('/invites', { callId, artistId, ...changes }));

export const proposeSlot = (
  recruiter: ApiClient,
  callId: string,
  artistId: string,
  changes: Changes = {},
) => bodyOf<SlotWithOverlaps>(recruiter.post('/slots', { callId, artistId, ...aSlot(changes) }));

/** Asks for a self-tape, due in two days, unless `changes` say otherwise. */
export async function askArtist(
  recruiter: ApiClient,
  callId: string,
  artistId: string,
  changes: Changes = {},
) {
  const ask = { callId, artistIds: [artistId], dueAt: hoursFromNow(48), wantsTape: true };
  await bodyOf(recruiter.post('/requests/bulk', { ...ask, ...changes }));
  const open = recruiter.get(`/requests?callId=${callId}&artistId=${artistId}&status=sent`);
  return (await bodyOf<{ items: ArtistRequest[] }>(open)).items[0];
}

/** The path of a two-second video. */
export const uploadTake = async (artistApp: ApiClient): Promise<string> =>
  (await upload(artistApp, '/artist-app/media', await sampleFile('iphone.mov'))).path;

export const messageArtist = (recruiter: ApiClient, artistId: string, body = 'Hello') =>
  bodyOf<Message>(recruiter.post('/messages', { artistId, body }));

/** What artists do, through the artist app's routes: `artistActions(api.artistApp)`. */
export const artistActions = (artistApp: ApiClient) => ({
  apply: (callId: string, artistId: string, coverNote = '') =>
    bodyOf<Application>(
      artistApp.post('/artist-app/applications', { callId, artistId, coverNote }),
    ),
  withdraw: (id: string) =>
    bodyOf<Application>(artistApp.patch(`/artist-app/applications/${id}`, { status: 'withdrawn' })),
  answerInvite: (id: string, status: 'accepted' | 'declined') =>
    bodyOf<Invite>(artistApp.patch(`/artist-app/invites/${id}`, { status })),
  answerRequest: (id: string, answer: Changes) =>
    bodyOf<ArtistRequest>(
      artistApp.patch(`/artist-app/requests/${id}`, { status: 'answered', ...answer }),
    ),
  answerSlot: (id: string, status: 'confirmed' | 'declined', start?: string) =>
    bodyOf<SlotWithOverlaps>(artistApp.patch(`/artist-app/slots/${id}`, { status, start })),
  reply: (threadId: string, body = 'Thank you') =>
    bodyOf<Message>(artistApp.post('/artist-app/messages', { threadId, body })),
});
