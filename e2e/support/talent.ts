import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { anArtist } from '../../apps/api/src/testing/fixtures';
import type { TestApi } from '../../apps/api/src/testing/test-api';
import { expect } from './test';

export const PUNE = { lat: 18.52, lng: 73.86 };
const bornAged = (age: number) => new Date().getUTCFullYear() - age;

export async function publish(api: TestApi, ...changes: Record<string, unknown>[]) {
  const artists = changes.map((change) => anArtist(change));
  expect((await api.artistApp.put('/artist-app/artists', { artists })).status).toBe(200);
}

export async function upload(api: TestApi, bytes: Buffer): Promise<string> {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(bytes)]), 'upload');
  return (await api.artistApp.post('/artist-app/media', form)).body.path;
}

export const photo = (api: TestApi, background: string) =>
  sharp({ create: { width: 400, height: 500, channels: 3, background } })
    .jpeg()
    .toBuffer()
    .then((bytes) => upload(api, bytes));

export const dancer = (stageName: string, age: number, more = {}) => ({
  stageName,
  categories: ['dancer'],
  birthYear: bornAged(age),
  skills: ['Kathak'],
  languages: ['mr'],
  city: 'Pune',
  geo: PUNE,
  ...more,
});

const actor = (stageName: string, lat: number, more = {}) => ({
  stageName,
  geo: { lat, lng: 72.88 },
  ...more,
});

async function seed(api: TestApi) {
  const [headshot, onStage] = [await photo(api, '#534'), await photo(api, '#345')];
  const reel = await upload(api, await readFile(new URL('reel.mp4', import.meta.url)));
  await publish(
    api,
    dancer('Meera Joshi', 25, {
      id: 'meera',
      heightCm: 165,
      experience: 'pro',
      skills: ['Kathak', 'Lavani'],
      languages: ['mr', 'hi'],
      photoPath: headshot,
      portfolio: [
        { path: headshot, caption: 'Headshot' },
        { path: onStage, caption: 'On stage' },
      ],
      reels: [{ path: reel, durationSec: 8, thumbPath: onStage }],
      credits: [{ title: 'Monsoon Steps', role: 'Lead dancer', year: 2025 }],
    }),
    dancer('Tara Kulkarni', 28, { id: 'tara', heightCm: 172, skills: ['Kathak', 'Odissi'] }),
    dancer('Nila Deshmukh', 40, { id: 'nila', heightCm: 158, languages: ['hi'] }),
    dancer('Dev Patil', 18, { id: 'dev', gender: 'male', heightCm: 183, skills: ['Hip-hop'] }),
    actor('Esha Edge', 19.16),
    actor('Nina Near', 19.08),
    actor('Omar Outside', 19.17),
    actor('Milan Middle', 19.12),
    actor('Mona Model', 19.08, { categories: ['model'] }),
    actor('Hema Hidden', 19.08, { id: 'hidden', visible: false, skills: ['Fencing'] }),
    ...Array.from({ length: 65 }, (_, index) => ({
      id: `singer-${String(index).padStart(2, '0')}`,
      stageName: `Chorus ${index}`,
      categories: ['singer'],
      city: 'London',
      geo: { lat: 51.51, lng: -0.13 },
    })),
  );
}

const seeded = new WeakMap<TestApi, Promise<void>>();

/** Signs a new recruiter in, over a cast of 74 visible artists that the file's tests share. */
export async function signInOverCast(page: Page, api: TestApi) {
  if (!seeded.has(api)) seeded.set(api, seed(api));
  await seeded.get(api);
  const recruiter = await api.signUp();
  await page.addInitScript(
    (token) => localStorage.setItem('callboard.token', token),
    recruiter.token,
  );
  return recruiter;
}
