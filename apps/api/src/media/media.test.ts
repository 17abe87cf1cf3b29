import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterEach, describe, expect, test } from 'vitest';
import { packageFile } from '../paths';
import { apiForFile } from '../testing/api-for-file';
import { anArtist, PROFILE } from '../testing/fixtures';
import {
  aJpeg,
  asForm,
  colourError,
  download,
  picture,
  QUARTERS,
  quarters,
  sampleFile,
  statusOf,
  storedFiles,
  TURNED_QUARTERS,
  upload,
} from '../testing/media-files';
import { mediaDir } from './files';
import { sweepMedia } from './sweep';

const api = await apiForFile();
const recruiter = await api.signUp();
const { settings } = api.context;
const REEL = await readFile(packageFile('apps/api/assets/reels/stage.mp4'));
const DAY = 24 * 60 * 60 * 1000;

const artistUpload = (content?: Buffer) => upload(api.artistApp, '/artist-app/media', content);
const put = (...artists: object[]) => api.artistApp.put('/artist-app/artists', { artists });
const profileOf = async ({ id }: { id: string }) => (await recruiter.get(`/artists/${id}`)).body;
const copiesOf = async ({ path }: { path: string }) =>
  (await storedFiles(settings)).filter((name) => name.endsWith(path)).length;

afterEach(() => api.setTime());

describe('images', () => {
  test('a sideways phone photo with GPS tags comes out upright, with no metadata', async () => {
    const redLeftHalf = {
      create: { width: 400, height: 600, channels: 3, background: 'red' },
    } as const;
    const photo = await picture(800, 600)
      .composite([{ input: redLeftHalf, left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '19/1 4/1 48/1' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(photo).metadata()).toMatchObject({
      orientation: 6,
      exif: expect.anything(),
    });

    const { path, url } = await upload(recruiter, '/media', photo);
    const { logoUrl } = (await recruiter.put('/me/profile', { ...PROFILE, logoPath: path })).body;

    for (const [address, size] of [
      [url, [600, 800]],
      [logoUrl, [480, 640]],
    ]) {
      const stored = sharp(await download(address));
      const { width, height, exif, xmp, icc, orientation } = await stored.metadata();
      expect([width, height]).toEqual(size);
      expect(exif ?? xmp ?? icc ?? orientation).toBeUndefined();
      const topRight = await stored
        .extract({ left: width - 1, top: 0, width: 1, height: 1 })
        .raw()
        .toBuffer();
      expect(topRight[0]).toBeGreaterThan(200);
    }
  });

  test.each([
    ['grey', () => picture().toColourspace('b-w').png()],
    ['CMYK', () => picture().toColourspace('cmyk').jpeg()],
    ['16-bit', () => picture().toColourspace('rgb16').png()],
    ['GIF', () => picture().gif()],
    ['AVIF', () => picture().avif()],
    ['TIFF', () => picture().tiff()],
  ])('a %s image keeps its look', async (_, make) => {
    const original = await make().toBuffer();
    const { url } = await upload(recruiter, '/media', original);
    const green = async (image: Buffer) =>
      (await sharp(image).toColourspace('srgb').raw().toBuffer())[1];
    expect(Math.abs((await green(await download(url))) - (await green(original)))).toBeLessThan(8);
  });

  test('a transparent logo stays transparent', async () => {
    const { url } = await upload(
      recruiter,
      '/media',
      await picture().ensureAlpha(0.5).png().toBuffer(),
    );
    expect((await sharp(await download(url)).metadata()).hasAlpha).toBe(true);
  });

  test.each([
    ['half a HEIC', async () => (await sampleFile('iphone.heic')).subarray(0, -30), /cut short/],
    ['half an AVIF', async () => (await sampleFile('pq.avif')).subarray(0, -20), /cut short/],
    [
      'SVG',
      async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      /not supported/,
    ],
    ['a web page', async () => '<!doctype html><script>alert(1)</script>', /not supported/],
    ['an empty file', async () => '', /not supported/],
    ['a video', async () => REEL, /^MP4 files are not supported/],
    [
      'half a JPEG',
      async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000),
      /damaged/,
    ],
  ])('%s named logo.jpg is refused, and nothing is stored', async (_, content, message) => {
    const before = await storedFiles(settings);
    const { status, body } = await recruiter.post('/media', asForm(await content()));
    expect(status).toBe(422);
    expect(body.fields.file).toMatch(message);
    expect(await storedFiles(settings)).toEqual(before);
  });

  test.each([
    ['iphone.heic', TURNED_QUARTERS, [64, 128]],
    ['p3.avif', QUARTERS, [128, 64]],
    ['pq.avif', QUARTERS, [128, 64]],
    ['hlg.avif', QUARTERS, [128, 64]],
  ])('%s comes out upright, in sRGB and bare', async (name, colours, size) => {
    const stored = await download((await upload(recruiter, '/media', await sampleFile(name))).url);
    const { format, width, height, hasAlpha, exif, xmp, icc } = await sharp(stored).metadata();
    expect([format, width, height, hasAlpha]).toEqual(['webp', ...size, false]);
    expect(exif ?? xmp ?? icc).toBeUndefined();
    expect(await colourError(stored, colours)).toBeLessThan(7);
  });

  test.each([
    ['a Display P3 JPEG', () => quarters().withIccProfile('p3').jpeg({ quality: 95 })],
    ['a Display P3 AVIF', () => quarters().withIccProfile('p3').avif({ quality: 90, effort: 0 })],
    ['a 16-bit P3 PNG', () => quarters().toColourspace('rgb16').withIccProfile('p3').png()],
    ['a 200-megapixel JPEG', () => quarters(16_384, 12_288).jpeg({ optimiseCoding: false })],
  ])('%s keeps its colours', async (_, make) => {
    const { url } = await upload(recruiter, '/media', await make().toBuffer());
    expect(await colourError(await download(url))).toBeLessThan(7);
  });

  test('too many bytes is a 413 that states the limit', async () => {
    const heavy = asForm(Buffer.concat([await aJpeg(), Buffer.alloc(80 * 1024 * 1024)]));
    for (const reply of [
      await recruiter.post('/media', heavy),
      await api.artistApp.post('/artist-app/media', heavy),
    ]) {
      expect([reply.status, reply.body.message]).toEqual([413, 'This image is larger than 80 MB.']);
    }
  });

  async function pngClaiming(width: number, height: number) {
    const png = await picture().png().toBuffer();
    png.writeUInt32BE(width, 16);
    png.writeUInt32BE(height, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
  }

  async function jpegClaiming(width: number, height: number, progressive = false) {
    const jpeg = await picture().jpeg({ progressive, chromaSubsampling: '4:4:4' }).toBuffer();
    const frame = jpeg.indexOf(progressive ? 'ffc2' : 'ffc0', 0, 'hex');
    jpeg.writeUInt16BE(height, frame + 5);
    jpeg.writeUInt16BE(width, frame + 7);
    return jpeg;
  }

  test.each([
    ['30,000 pixels wide or high', () => pngClaiming(9_000_000, 7)],
    ['30,000 pixels wide or high', () => pngClaiming(7, 9_000_000)],
    ['30,000 pixels wide or high', () => jpegClaiming(65_000, 900)],
    ['65 megapixels', () => pngClaiming(30_000, 30_000)],
    ['200 megapixels', () => jpegClaiming(20_000, 12_000)],
    ['110 megapixels', () => jpegClaiming(16_000, 12_000, true)],
  ])('an image of more than %s is refused by its header', async (limit, make) => {
    const { status, body } = await recruiter.post('/media', asForm(await make()));
    expect([status, body.message]).toEqual([413, expect.stringContaining(`more than ${limit}`)]);
  });

  test('the thinnest image within the limits keeps a row of pixels', async () => {
    const { url } = await upload(recruiter, '/media', await picture(30_000, 1).png().toBuffer());
    expect(await sharp(await download(url)).metadata()).toMatchObject({ width: 2048, height: 1 });
  });

  test('a request without exactly one file in the field "file" is a 422', async () => {
    const two = asForm(await aJpeg());
    two.append('file', new Blob(['x']), 'second.jpg');
    for (const body of [
      undefined,
      { file: 'x' },
      new FormData(),
      asForm('x', 'a.jpg', 'logo'),
      two,
    ]) {
      const reply = await recruiter.post('/media', body);
      expect([reply.status, Object.keys(reply.body.fields)]).toEqual([422, ['file']]);
    }
  });

  test('a repeated upload with one Idempotency-Key stores one file', async () => {
    const send = (image: Buffer) =>
      recruiter.post('/media', asForm(image), { 'idempotency-key': 'logo' });
    const first = await send(await aJpeg());
    const before = await storedFiles(settings);
    expect((await send(await aJpeg())).body).toEqual(first.body);
    expect(await storedFiles(settings)).toEqual(before);
    expect((await send(await picture(9, 9).png().toBuffer())).status).toBe(409);
  });
});

describe('reels', () => {
  test('are served in ranges, privately, without a session', async () => {
    const { url } = await artistUpload(REEL);
    const whole = await download(url);
    const reply = await fetch(url, { headers: { range: 'bytes=-100' } });
    expect(reply.status).toBe(206);
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      'content-type': 'video/mp4',
      'content-range': `bytes ${whole.length - 100}-${whole.length - 1}/${whole.length}`,
      'cache-control': 'private, max-age=86400',
      'x-content-type-options': 'nosniff',
    });
    expect(Buffer.from(await reply.arrayBuffer())).toEqual(whole.subarray(-100));
    expect((await fetch(url, { headers: { range: 'bytes=99999999-' } })).status).toBe(416);
  });
});

describe("an artist's media", () => {
  test('answers 404 while they are hidden, though another artist shares the file', async () => {
    const [photo, reel] = [await artistUpload(), await artistUpload(REEL)];
    const asha = anArtist({
      photoPath: photo.path,
      portfolio: [{ path: photo.path, caption: 'Headshot' }],
      reels: [{ path: reel.path, durationSec: 6 }],
    });
    const twin = anArtist({ photoPath: photo.path });
    await put(asha, twin);
    const { photoUrl, portfolio, reels } = await profileOf(asha);
    const urls = [
      photoUrl,
      portfolio[0].url,
      portfolio[0].thumbUrl,
      reels[0].url,
      reels[0].thumbUrl,
      reel.url,
    ];
    const statuses = async () => new Set(await Promise.all(urls.map(statusOf)));
    expect(await statuses()).toEqual(new Set([200]));

    await put({ ...asha, visible: false });
    expect(await statuses()).toEqual(new Set([404]));
    expect(await statusOf(reels[0].url.replace(asha.id, twin.id))).toBe(404);
    expect(await statusOf((await profileOf(twin)).photoUrl)).toBe(200);

    await put(asha);
    expect(await statuses()).toEqual(new Set([200]));
  });

  test('is deleted with its last reference', async () => {
    const photo = await artistUpload();
    const [first, second] = [anArtist({ photoPath: photo.path }), anArtist()];
    await put(first);
    await put({ ...first, photoPath: null }, { ...second, portfolio: [{ path: photo.path }] });
    expect(await copiesOf(photo)).toBe(2);

    await api.artistApp.delete(`/artist-app/artists/${second.id}`);
    expect(await copiesOf(photo)).toBe(0);
    expect((await put(first)).body.fields).toHaveProperty(['artists.0.photoPath']);
  });

  test.each(['delete from artists', 'truncate artists', 'update artists set photo_path = null'])(
    'is swept after the plain SQL "%s"',
    async (statement) => {
      const photo = await artistUpload();
      await put(anArtist({ photoPath: photo.path }));
      await api.db.execute(sql.raw(statement));
      expect(await statusOf(photo.url)).toBe(404);
      await Promise.all([sweepMedia(api.context), sweepMedia(api.context)]);
      expect(await copiesOf(photo)).toBe(0);
    },
  );

  test('is never left dangling when one writer takes a file that another lets go', async () => {
    for (let round = 0; round < 10; round++) {
      const photo = await artistUpload();
      const [giver, taker] = [1, 2].map(() => anArtist({ photoPath: photo.path }));
      await put(giver);
      const [, taken] = await Promise.all([
        put({ ...giver, photoPath: null }),
        put(taker),
        sweepMedia(api.context),
      ]);
      await sweepMedia(api.context);
      expect([
        [200, 2],
        [422, 0],
      ]).toContainEqual([taken.status, await copiesOf(photo)]);
    }
  });

  test("must be the artist app's own upload, of the right kind", async () => {
    const logo = await upload(recruiter, '/media');
    for (const photoPath of [
      logo.path,
      '../database/PG_VERSION',
      (await artistUpload(REEL)).path,
    ]) {
      const { status, body } = await put(anArtist({ photoPath }));
      expect([status, Object.keys(body.fields)]).toEqual([422, ['artists.0.photoPath']]);
    }
  });

  test('an upload that nothing uses is deleted after a day', async () => {
    const [abandoned, used] = [await artistUpload(), await artistUpload()];
    await put(anArtist({ photoPath: used.path }));
    await sweepMedia(api.context);
    expect(await statusOf(abandoned.url)).toBe(200);

    await api.setTime(Date.now() + DAY + 1000);
    await sweepMedia(api.context);
    expect([await copiesOf(abandoned), await copiesOf(used)]).toEqual([0, 2]);
  });
});

describe('logos', () => {
  async function recruiterWithLogo() {
    const owner = await api.signUp();
    const logo = await upload(owner, '/media');
    await owner.put('/me/profile', { ...PROFILE, logoPath: logo.path });
    return { owner, logo };
  }

  test('absent keeps the logo; a new one or null deletes it', async () => {
    const { owner, logo } = await recruiterWithLogo();
    expect((await owner.put('/me/profile', PROFILE)).body.logoPath).toBe(logo.path);

    const next = await upload(owner, '/media');
    await owner.put('/me/profile', { ...PROFILE, logoPath: next.path });
    expect([await copiesOf(logo), await copiesOf(next)]).toEqual([0, 2]);

    expect(
      (await owner.put('/me/profile', { ...PROFILE, logoPath: null })).body.logoUrl,
    ).toBeNull();
    expect(await copiesOf(next)).toBe(0);
  });

  test("someone else's upload is refused", async () => {
    const { logo } = await recruiterWithLogo();
    for (const { path } of [logo, await artistUpload()]) {
      const { status, body } = await recruiter.put('/me/profile', { ...PROFILE, logoPath: path });
      expect([status, Object.keys(body.fields)]).toEqual([422, ['logoPath']]);
    }
  });

  test('a failed media write keeps the old logo', async () => {
    const { owner, logo } = await recruiterWithLogo();
    const folder = mediaDir(settings);
    await rename(folder, `${folder}.away`);
    await writeFile(folder, 'not a folder');
    const failed = await owner.post('/media', asForm(await aJpeg()));
    await rm(folder);
    await rename(`${folder}.away`, folder);

    expect(failed.status).toBe(500);
    const { profile } = (await owner.get('/me')).body;
    expect([profile.logoPath, await statusOf(profile.logoUrl)]).toEqual([logo.path, 200]);
  });

  test('erasing the account deletes the logo and unused uploads', async () => {
    const { owner, logo } = await recruiterWithLogo();
    const unused = await upload(owner, '/media');
    await owner.delete('/account');
    await api.setTime(Date.now() + 28 * DAY + 1000);
    await api.sweep();
    expect([await copiesOf(logo), await copiesOf(unused)]).toEqual([0, 0]);
  });
});
