import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { ApiClient } from '../testing/client';
import { PROFILE } from '../testing/fixtures';
import { mailedCodes } from '../testing/mail';
import { A_PDF, upload } from '../testing/media-files';
import { reviewerAt, shareCandidates } from '../testing/review-links';
import type { TestApi } from '../testing/test-api';
import { artistActions, askArtist } from '../testing/workflow';

export const ARTIST_POINT = { lat: 19.231234, lng: 72.964321 };
export const CONTACT_DETAILS = ['98200 12345', 'meera@artist.example'];
const DAY_MS = 86_400_000;

export const daysAhead = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString();

export async function imageForm() {
  const create = { width: 8, height: 8, channels: 3, background: 'teal' } as const;
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(await sharp({ create }).png().toBuffer())]), 'a.png');
  return form;
}

async function done(request: ReturnType<ApiClient['get']>) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`Setting up failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}

const idOf = async (request: ReturnType<ApiClient['get']>): Promise<string> =>
  (await done(request)).id;

/** A recruiter with one record of every kind. All that they wrote holds `marker`. */
export async function openStudio(api: TestApi) {
  const marker = `marker${randomUUID().replace(/[\d-]/g, '')}${Date.now().toString(36)}`;
  const recruiter = await api.signUp({ email: `${marker}@example.com`, profile: false });
  const { post, patch, put, get } = recruiter;
  const [code] = await mailedCodes(api.context.settings.dataDir, recruiter.email, 'confirmation');
  await done(post('/auth/confirm', { code }));
  const contact = CONTACT_DETAILS.join(' or ');
  const stageName = `Meera ${randomUUID().replace(/[\d-]/g, 'z')}`;
  const [artistId, newArtistId] = await api.addArtists(
    {
      stageName,
      geo: ARTIST_POINT,
      skills: ['Kathak', `Call ${contact}`],
      credits: [{ title: `Book me on ${contact}`, role: contact, year: 2024 }],
    },
    {},
  );

  const logoPath: string = (await done(post('/media', await imageForm()))).path;
  await done(put('/me/profile', { ...PROFILE, companyName: marker, bio: marker, logoPath }));
  await done(put('/me/push-token', { token: marker }));
  const projectId = await idOf(post('/projects', { title: marker, description: marker }));
  const call = {
    projectId,
    title: marker,
    categoryId: 'actor',
    gender: 'any',
    ageMin: 0,
    ageMax: 99,
    geo: PROFILE.geo,
    city: 'Mumbai',
    mode: 'in_person',
    deadline: daysAhead(60).slice(0, 10),
    openings: 2,
  };
  const callId = await idOf(post('/calls', call));
  await done(patch(`/calls/${callId}`, { status: 'published' }));
  const about = { projectId, callId, artistId };
  const slot = { ...about, type: 'audition', start: daysAhead(2), durationMin: 30, notes: marker };
  const { id: messageId, threadId } = await done(post('/messages', { artistId, body: marker }));

  const ids: Record<string, string> = {
    recruiterId: recruiter.id,
    projectId,
    callId,
    logoPath,
    messageId,
    threadId,
    candidateId: `${callId}:${artistId}`,
    applicationId: await idOf(
      api.artistApp.post('/artist-app/applications', { ...about, coverNote: `Ring ${contact}` }),
    ),
    shortlistId: await idOf(post('/shortlist', { ...about, note: marker })),
    inviteId: await idOf(post('/invites', { ...about, message: marker })),
    slotId: await idOf(post('/slots', slot)),
    savedSearchId: await idOf(post('/saved-searches', { name: marker, params: { q: marker } })),
  };
  await done(api.artistApp.post('/artist-app/messages', { threadId, body: `Re: ${marker}` }));
  await done(patch(`/pipeline/${ids.candidateId}`, { note: marker, rating: 'yes', backup: true }));
  ids.sidesPath = (await upload(recruiter, '/media', A_PDF)).path;
  const questions = [{ text: marker, kind: 'text' }];
  const ask = { wantsTape: false, instructions: marker, sidesPath: ids.sidesPath, questions };
  ids.requestId = (await askArtist(recruiter, callId, artistId, ask)).id;
  await artistActions(api.artistApp).answerRequest(ids.requestId, {
    answers: [`${stageName}, on ${contact}`],
    note: `${stageName}, on ${contact}`,
  });
  const link = await shareCandidates(recruiter, [ids.candidateId], { title: marker });
  const reviewer = reviewerAt(api.anonymous, link.token);
  const [shared] = await reviewer.candidates();
  await done(reviewer.vote(shared.id, 'yes', { reviewer: marker, comment: marker }));
  Object.assign(ids, { reviewLinkId: link.id, reviewToken: link.token, sharedId: shared.id });
  const feedUrl: string = (await done(post('/me/calendar-link'))).url;
  ids.notificationId = (await done(get('/notifications'))).items[0].id;
  return {
    recruiter,
    marker,
    ids,
    artistId,
    newArtistId,
    stageName,
    feedUrl,
    slotStart: slot.start,
  };
}

export type Studio = Awaited<ReturnType<typeof openStudio>>;

/** Books the studio's artist into the call's only opening. */
export async function castRole({ recruiter, ids }: Studio) {
  await done(recruiter.patch(`/calls/${ids.callId}`, { openings: 1 }));
  await done(recruiter.patch(`/pipeline/${ids.candidateId}`, { stage: 'booked' }));
}
