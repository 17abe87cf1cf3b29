import { execFileSync, spawnSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { packageFile } from '../paths';
import { apiForFile } from '../testing/api-for-file';
import { TEST_SERVER } from '../testing/databases';
import { anArtist } from '../testing/fixtures';
import {
  asForm,
  colourError,
  download,
  QUARTERS,
  quarters,
  sampleFile,
  statusOf,
  storedFiles,
  TURNED_QUARTERS,
  upload,
} from '../testing/media-files';
import { scratchFolder } from '../testing/scratch';
import { transcode } from './convert/ffmpeg';

const api = await apiForFile();
const recruiter = await api.signUp();
const { settings } = api.context;
const HAS_FFMPEG =
  !!process.env.TEST_NEEDS_FFMPEG || spawnSync('ffmpeg', ['-version']).status === 0;
const IPHONE = await sampleFile('iphone.mov');

const send = (content: Buffer | string) => api.artistApp.post('/artist-app/media', asForm(content));

/** Uploads a video as an artist's reel, and returns it as a recruiter gets it. */
async function asReel(content: Buffer, fields = {}) {
  const { path, durationSec } = await upload(api.artistApp, '/artist-app/media', content);
  const artist = anArtist({ reels: [{ path, durationSec }], ...fields });
  await api.artistApp.put('/artist-app/artists', { artists: [artist] });
  const { reels, photoFullUrl } = (await recruiter.get(`/artists/${artist.id}`)).body;
  const stored = await download(reels[0].url);
  const text = stored.toString('latin1');
  expect(text).toMatch(/^.{4}ftyp.{0,40}moov.*mdat/s);
  expect(text).not.toMatch(/19\.08|072\.88|location|MDPM|tmcd|Lavf/);
  return { ...reels[0], artist, photoFullUrl, stored };
}

afterEach(() => void vi.unstubAllEnvs());

describe('without ffmpeg', () => {
  test('an H.264 MOV becomes a bare MP4 that starts fast and is shown upright', async () => {
    vi.stubEnv('PATH', scratchFolder());
    const photoPath = (await upload(api.artistApp, '/artist-app/media')).path;
    const { stored, durationSec, thumbUrl, photoFullUrl } = await asReel(IPHONE, { photoPath });
    const input = new Input({ source: new BufferSource(stored), formats: ALL_FORMATS });
    const tracks = await input.getTracks();
    expect(await Promise.all(tracks.map((track) => track.getCodec()))).toEqual(['avc', 'aac']);
    expect(await (await input.getPrimaryVideoTrack())?.getRotation()).toBe(90);
    expect((await tracks[0].computePacketStats()).packetCount).toBe(20);
    expect([durationSec, thumbUrl]).toEqual([2, photoFullUrl]);
  });

  test('what an editor trimmed from the end is not played', async () => {
    vi.stubEnv('PATH', scratchFolder());
    const trimmed = Buffer.from(IPHONE);
    for (const { index } of IPHONE.toString('latin1').matchAll(/elst/g)) {
      trimmed.writeUInt32BE(1000, index + 12);
    }
    const { stored, durationSec } = await asReel(trimmed);
    const input = new Input({ source: new BufferSource(stored), formats: ALL_FORMATS });
    expect([durationSec, await input.computeDuration()]).toEqual([1, expect.closeTo(1, 0)]);
  });

  test('HEVC is refused with the cure', async () => {
    vi.stubEnv('PATH', scratchFolder());
    const { status, body } = await send(await sampleFile('hevc.mov'));
    expect([status, body.fields.file]).toEqual([
      422,
      expect.stringMatching(/H\.264.*install ffmpeg/),
    ]);
  });
});

test.each([
  ['a video without its index', async () => IPHONE.subarray(0, 3000), /cut short/],
  [
    'a video without its end',
    async () => (await readFile(packageFile('apps/api/assets/reels/stage.mp4'))).subarray(0, -2000),
    /cut short/,
  ],
  ['a playlist', async () => '#EXTM3U\n#EXTINF:2,\nother.ts\n#EXT-X-ENDLIST\n', /not supported/],
])('%s is refused, and nothing is stored', async (_, content, message) => {
  const before = await storedFiles(settings);
  const { status, body } = await send(await content());
  expect([status, body.fields.file]).toEqual([422, expect.stringMatching(message)]);
  expect(await storedFiles(settings)).toEqual(before);
});

const ffmpeg = (cwd: string, options: string) =>
  execFileSync('ffmpeg', ['-v', 'error', ...options.split(' ')], { cwd, stdio: 'pipe' });

/** Two seconds of a still and a tone, with a location. */
async function record(options: string, still?: Buffer, seconds = 2) {
  const folder = scratchFolder();
  await writeFile(path.join(folder, 'still.png'), still ?? (await quarters().png().toBuffer()));
  const inputs = `-loop 1 -framerate 25 -i still.png -f lavfi -i sine -t ${seconds}`;
  ffmpeg(folder, `${inputs} -metadata location=+19.0800+072.8800/ ${options} made`);
  return readFile(path.join(folder, 'made'));
}

/** The streams as ffprobe sees them, once every frame has decoded without an error. */
async function streamsOf(video: Buffer) {
  const folder = scratchFolder();
  await writeFile(path.join(folder, 'video'), video);
  ffmpeg(folder, '-xerror -i video -f null -');
  const options = '-v error -of json -show_streams video'.split(' ');
  return JSON.parse(execFileSync('ffprobe', options, { cwd: folder }).toString()).streams;
}

const PLAYABLE = [
  { codec_name: 'h264', pix_fmt: 'yuv420p', profile: 'High' },
  { codec_name: 'aac', profile: 'LC' },
];

test.runIf(HAS_FFMPEG)(
  "a reel's own poster is upright, and lives and dies with the reel",
  async () => {
    const { stored, thumbUrl, artist } = await asReel(IPHONE);
    expect(await streamsOf(stored)).toMatchObject(PLAYABLE);
    expect(await colourError(await download(thumbUrl), TURNED_QUARTERS)).toBeLessThan(8);

    await api.artistApp.put('/artist-app/artists', { artists: [{ ...artist, visible: false }] });
    expect(await statusOf(thumbUrl)).toBe(404);
    await api.artistApp.delete(`/artist-app/artists/${artist.id}`);
    expect((await storedFiles(settings)).join()).not.toContain(artist.reels[0].path);
  },
);

// Conversion does not touch the database, so the run on a server does not repeat it.
describe.runIf(HAS_FFMPEG && !TEST_SERVER)('with ffmpeg', () => {
  test.each([
    ['WebM', '-c:v libvpx-vp9 -pix_fmt yuv420p -c:a libopus -f webm'],
    ['10-bit 4:2:2 H.264', '-c:v libx264 -pix_fmt yuv422p10le -f mp4'],
    ["a camera's H.264 with PCM sound", '-c:v libx264 -pix_fmt yuv420p -c:a pcm_s16le -f mov'],
    ['3GP with odd pixels', '-c:v h263 -s 176x144 -c:a aac -f 3gp'],
    ['an AVI of odd size', '-c:v mjpeg -s 127x63 -c:a ac3 -f avi'],
  ])('%s becomes H.264 and AAC in the same colours', async (_, options) => {
    const { stored, thumbUrl, durationSec } = await asReel(await record(options));
    expect([await streamsOf(stored), durationSec]).toMatchObject([PLAYABLE, 2]);
    expect(await colourError(await download(thumbUrl))).toBeLessThan(10);
  });

  test.each([
    ['hlg.avif', 'arib-std-b67'],
    ['pq.avif', 'smpte2084'],
  ])('10-bit HEVC in the colours of %s becomes ordinary video', async (name, transfer) => {
    const signal = await sharp(await sampleFile(name))
      .toColourspace('rgb16')
      .png()
      .toBuffer();
    const { stored, thumbUrl } = await asReel(
      await record(
        '-vf scale=out_color_matrix=bt2020,format=yuv420p10le -c:v libx265 -tag:v hvc1 ' +
          `-colorspace bt2020nc -color_primaries bt2020 -color_trc ${transfer} -f mov`,
        signal,
      ),
    );
    const [picture] = await streamsOf(stored);
    expect(picture).toMatchObject({ ...PLAYABLE[0], color_transfer: 'bt709' });
    expect(await colourError(await download(thumbUrl), QUARTERS)).toBeLessThan(14);
  });

  test('a video that an editor spliced plays only the parts that were kept', async () => {
    const whole = await record(
      '-an -c:v libx264 -pix_fmt yuv420p -g 25 -bf 0 -f mov',
      undefined,
      6,
    );
    const list = whole.lastIndexOf('elst') + 8;
    const ticks = whole.readUInt32BE(whole.lastIndexOf('mdhd') + 16);
    // Two edits of a second each, from seconds 0 and 4, in place of the one.
    const edits = Buffer.from(new Uint32Array([2, 1000, 0, 65536, 1000, 4 * ticks, 65536]).buffer);
    const spliced = Buffer.concat([
      whole.subarray(0, list),
      edits.swap32(),
      whole.subarray(list + 16),
    ]);
    for (const type of ['moov', 'trak', 'edts', 'elst']) {
      const size = whole.lastIndexOf(type) - 4;
      spliced.writeUInt32BE(whole.readUInt32BE(size) + 12, size);
    }
    spliced.writeUInt32BE(2000, whole.lastIndexOf('mvhd') + 20);
    const { stored } = await asReel(spliced);
    expect(await streamsOf(stored)).toMatchObject([{ nb_frames: '50' }]);
  });

  test('4K H.264 is shrunk to what any phone decodes', async () => {
    const options =
      '-s 3840x2160 -aspect 16:9 -c:v libx264 -preset ultrafast -pix_fmt yuv420p -f mp4';
    const { stored } = await asReel(await record(options, undefined, 0.2));
    expect((await streamsOf(stored))[0]).toMatchObject({ width: 1280, height: 720 });
  });

  test.each([
    ['sound alone', '-map 1 -f mp4', Infinity, /no picture/],
    ['a cut-off WebM', '-c:v libvpx -c:a libopus -auto-alt-ref 0 -f webm', -4000, /cut short/],
    [
      'cut-off HEVC',
      '-c:v libx265 -pix_fmt yuv420p -movflags faststart -f mp4',
      -4000,
      /cut short/,
    ],
  ])('%s is refused', async (_, options, end, message) => {
    const { status, body } = await send((await record(options)).subarray(0, end));
    expect([status, body.fields.file]).toEqual([422, expect.stringMatching(message)]);
  });

  test.each([
    ['list.m3u8', '#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\nother.ts\n#EXT-X-ENDLIST\n'],
    ['list.ffconcat', 'ffconcat version 1.0\nfile other.ts\n'],
  ])('ffmpeg itself does not follow %s to another file', async (name, content) => {
    const folder = scratchFolder();
    await writeFile(path.join(folder, 'other.ts'), await record('-c:v mpeg2video -f mpegts'));
    await writeFile(path.join(folder, name), content);
    ffmpeg(folder, `-i ${name} -f null -`);
    const job = { source: path.join(folder, name), folder, uploader: 'test' };
    await expect(transcode(job, 'picture', path.join(folder, 'out'))).rejects.toThrow(
      /cannot be read/,
    );
  });
});
