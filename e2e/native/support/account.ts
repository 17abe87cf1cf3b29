import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { afterAll, beforeAll } from 'vitest';
import { anArtist } from '../../../apps/api/src/testing/fixtures';
import { reviewerAt, shareCandidates } from '../../../apps/api/src/testing/review-links';
import { startTestApi, type TestApi } from '../../../apps/api/src/testing/test-api';
import {
  artistActions,
  askArtist,
  inviteArtist,
  messageArtist,
  proposeSlot,
  publishCall,
} from '../../../apps/api/src/testing/workflow';
import type { Platform } from './bundle';
import { createDevice } from './device';

export const aPhoto = (background = '#534') =>
  sharp({ create: { width: 400, height: 500, channels: 3, background } })
    .jpeg()
    .toBuffer();

async function addCast(api: TestApi) {
  async function upload(bytes: Buffer): Promise<string> {
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(bytes)]), 'upload');
    return (await api.artistApp.post('/artist-app/media', form)).body.path;
  }
  const [headshot, onStage] = [await upload(await aPhoto()), await upload(await aPhoto('#345'))];
  const reel = await upload(await readFile(new URL('../../support/reel.mp4', import.meta.url)));
  const artists = [
    anArtist({
      id: 'asha',
      heightCm: 165,
      skills: ['Kathak', 'Horse riding', 'Stage combat'],
      languages: ['hi', 'mr', 'en'],
      photoPath: headshot,
      portfolio: [
        { path: headshot, caption: 'Headshot' },
        { path: onStage, caption: 'On stage' },
      ],
      reels: [{ path: reel, durationSec: 8, thumbPath: onStage }],
      credits: [{ title: 'Monsoon Steps', role: 'Lead dancer', year: 2025 }],
    }),
    anArtist({ id: 'kabir', stageName: 'Kabir Shah', gender: 'male', heightCm: 183 }),
    anArtist({
      id: 'long',
      stageName: 'Lakshmipriya Venkatasubramanian-Raghunathan',
      city: 'Thiruvananthapuram',
    }),
  ];
  const { status, body } = await api.artistApp.put('/artist-app/artists', { artists });
  if (status !== 200) throw new Error(JSON.stringify(body));
  await api.context.search.catchUp();
}

/** One real API for the file's tests, with the artists `asha`, `kabir` and `long`. */
export function useApi() {
  let api: TestApi;
  beforeAll(async () => {
    api = await startTestApi();
    await addCast(api);
  });
  afterAll(() => api.close());

  /** A phone on which a new recruiter is signed in. They have one published call. */
  return async function signedIn(platform: Platform, ...screen: [size?, fontScale?]) {
    const recruiter = await api.signUp();
    const device = createDevice(platform, api.url, ...screen);
    device.keychain.set('callboard.token', recruiter.token);
    const call = await publishCall(recruiter, { description: 'A schoolteacher who returns home.' });
    const listed = async (path: string) => (await recruiter.get(path)).body.items;
    return { api, device, recruiter, call, listed, artists: artistActions(api.artistApp) };
  };
}

export type Account = Awaited<ReturnType<ReturnType<typeof useApi>>>;

/** Gives the account one of every kind of record. */
export async function addRecords(account: Account) {
  const { recruiter, call, artists } = account;
  const application = await artists.apply(call.id, 'long', 'I have played this part on stage.');
  await recruiter.post('/shortlist', {
    projectId: call.projectId,
    artistId: 'asha',
    note: 'Strong',
  });
  const invite = await inviteArtist(recruiter, call.id, 'kabir', {
    message: 'Please read for us.',
  });
  const questions = [{ text: 'Can you swim?', kind: 'yes_no' }];
  const request = await askArtist(recruiter, call.id, 'kabir', { questions });
  const slot = await proposeSlot(recruiter, call.id, 'asha', { place: 'Studio 4, Andheri West' });
  await artists.answerSlot(slot.id, 'confirmed');
  const { threadId } = await messageArtist(recruiter, 'asha');
  await artists.reply(threadId, 'Which day?');
  await recruiter.post('/saved-searches', { name: 'Kathak dancers', params: { skills: 'kathak' } });
  const link = await shareCandidates(recruiter, [`${call.id}:long`]);
  const reviewer = reviewerAt(account.api.anonymous, link.token);
  const [shared] = await reviewer.candidates();
  await reviewer.vote(shared.id, 'yes', { comment: 'She has the stillness.' });
  return { ...account, application, invite, request, slot, threadId };
}

export type Records = Awaited<ReturnType<typeof addRecords>>;
