import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import * as z from 'zod';
import { damaged, MediaRefusal } from '../formats';
import { differsFromSrgb, PRIMARIES, srgbConverter, TRANSFERS, type ColourSpace } from './colour';
import type { Job } from './job';
import { runProgram } from './run-program';

const MAX_MINUTES = 30;
const SECONDS = { glance: 60, transcode: 20 * 60 };
const MAX_PIXELS = 8192 * 4352;
const LONGEST_SIDE = 1280;
const CUBE = { file: 'colours.cube', steps: 65 };
const CUT_SHORT = /partial file|ended prematurely|Truncating packet/;
/** Containers that hold their own data. A playlist or a script could name any other file. */
const CONTAINERS = 'mov,matroska,avi,mpeg,mpegvideo,mpegts,asf,flv,ogg,mxf';

const CODE_POINTS: Record<string, number | undefined> = {
  bt2020: PRIMARIES.bt2020,
  smpte431: PRIMARIES.dciP3,
  smpte432: PRIMARIES.displayP3,
  smpte2084: TRANSFERS.pq,
  'arib-std-b67': TRANSFERS.hlg,
};

const probeReply = z.object({
  format: z.object({ duration: z.coerce.number().catch(0) }),
  streams: z.array(
    z.object({
      index: z.int(),
      codec_type: z.string().optional(),
      codec_name: z.string().optional(),
      width: z.int().default(0),
      height: z.int().default(0),
      color_primaries: z.string().default(''),
      color_transfer: z.string().default(''),
      color_space: z.string().default('unknown'),
      disposition: z.object({ attached_pic: z.int() }),
    }),
  ),
});
type Stream = z.infer<typeof probeReply>['streams'][number];

export class NoFfmpeg extends MediaRefusal {
  constructor() {
    super(
      'Converting this video needs ffmpeg, which the server lacks. Send H.264 with AAC in an MP4 ' +
        'or MOV (on an iPhone: Settings, Camera, Formats, Most Compatible), or install ffmpeg.',
    );
  }
}

const tooLong = () =>
  new MediaRefusal(`Only videos of up to ${MAX_MINUTES} minutes can be converted.`, 'tooLarge');

const words = (options: string) => options.split(' ');

/** Runs ffmpeg or ffprobe so that it can read the job's source and nothing else. */
async function run(job: Job, program: string, seconds: number, args: string[], seek = 0) {
  const reading = [
    ...words(`-v error -protocol_whitelist file -format_whitelist ${CONTAINERS}`),
    ...words(`-max_pixels ${MAX_PIXELS} -threads 4${seek ? ` -ss ${seek.toFixed(3)}` : ''}`),
    ...['-i', `file:${job.source}`],
  ];
  const ended = await runProgram(job, seconds, program, [...reading, ...args]).catch((error) => {
    throw error?.code === 'ENOENT' ? new NoFfmpeg() : error;
  });
  if (/No space left|Unknown encoder|Unrecognized option|No such filter/.test(ended.stderr)) {
    throw new Error(`${program} failed: ${ended.stderr}`);
  }
  if (ended.hasFailed || CUT_SHORT.test(ended.stderr)) throw damaged('video');
  return ended.stdout;
}

async function probe(job: Job) {
  const fields = Object.keys(probeReply.shape.streams.element.shape).join();
  const entries = `format=duration:stream=${fields}:stream_disposition=attached_pic`;
  const args = words(`-of json -show_entries ${entries}`);
  const printed = await run(job, 'ffprobe', SECONDS.glance, args);
  const { streams, format } = probeReply.parse(JSON.parse(printed));
  const first = (type: string) =>
    streams.find(
      (each) => each.codec_type === type && each.codec_name && !each.disposition.attached_pic,
    );
  const picture = first('video');
  if (!picture) throw new MediaRefusal('This video has no picture.');
  if (picture.width * picture.height > MAX_PIXELS) {
    throw new MediaRefusal('This video is larger than 8K.', 'tooLarge');
  }
  if (format.duration > MAX_MINUTES * 60) throw tooLong();
  return { picture, sound: first('audio'), seconds: format.duration };
}

/** A colour table in the Cube format. Every ffmpeg can apply one; only some can tone-map. */
function* cube(space: ColourSpace) {
  const convert = srgbConverter(space);
  const signals = Array.from({ length: CUBE.steps }, (_, step) => step / (CUBE.steps - 1));
  const line = (colour: number[]) => `${colour.map((value) => value.toFixed(5)).join(' ')}\n`;
  yield `LUT_3D_SIZE ${CUBE.steps}\n`;
  for (const blue of signals) {
    for (const green of signals)
      yield signals.map((red) => line(convert(red, green, blue))).join('');
  }
}

/** Square pixels within the longest side, and even sizes. ffmpeg has turned the frame upright. */
const SHRINK = `min(1,${LONGEST_SIDE}/max(iw*sar,ih))`;
const FIT = `scale=w='max(2,round(iw*sar*${SHRINK}/2)*2)':h='max(2,round(ih*${SHRINK}/2)*2)'`;

async function pictureFilters({ folder }: Job, stream: Stream) {
  const space = {
    primaries: CODE_POINTS[stream.color_primaries] ?? 0,
    transfer: CODE_POINTS[stream.color_transfer] ?? 0,
  };
  // Players take an unlabelled picture for HD or SD by its size, and so must its conversion.
  const isPlainHd = stream.color_space === 'unknown' && Math.min(stream.width, stream.height) > 576;
  let scale = `${FIT}:in_color_matrix=${isPlainHd ? 'bt709' : 'auto'}`;
  if (differsFromSrgb(space)) {
    await pipeline(cube(space), createWriteStream(path.join(folder, CUBE.file)));
    scale += `,format=gbrp10le,lut3d=${CUBE.file},scale=w=iw:h=ih`;
  }
  return `yadif=deint=interlaced,${scale}:out_color_matrix=bt709:out_range=tv,format=yuv420p,setsar=1`;
}

/** Writes H.264 and AAC to `target`. Returns a check of the result's length against the source's. */
export async function transcode(job: Job, part: 'picture' | 'sound', target: string) {
  const { picture, sound, seconds } = await probe(job);
  const pictureOptions =
    part === 'sound'
      ? '-c:v copy'
      : `-vf ${await pictureFilters(job, picture)} -fpsmax 60 -c:v libx264 -preset veryfast ` +
        '-crf 22 -maxrate 4M -bufsize 8M -profile:v high -g 120 -threads 4 ' +
        '-color_primaries bt709 -color_trc bt709 -colorspace bt709 -color_range tv';
  await run(job, 'ffmpeg', SECONDS.transcode, [
    ...words(`-map 0:${picture.index} ${pictureOptions}`),
    ...(sound ? words(`-map 0:${sound.index} -c:a aac -b:a 160k -ac 2 -ar 48000`) : []),
    ...words(`-t ${MAX_MINUTES * 60 + 2} -map_metadata -1 -map_chapters -1 -f mp4`),
    `file:${target}`,
  ]);
  return (convertedSeconds: number) => {
    if (convertedSeconds > MAX_MINUTES * 60 + 1) throw tooLong();
    if (convertedSeconds < seconds * 0.9 - 1) throw damaged('video');
  };
}

/** Writes the frame at this time as a PNG, or nothing if the picture has ended by then. */
export async function extractFrame(job: Job, second: number, target: string) {
  const args = words(`-map 0:v:0 -vf ${FIT},setsar=1 -frames:v 1 -c:v png -f image2pipe -y`);
  await run(job, 'ffmpeg', SECONDS.glance, [...args, `file:${target}`], second);
}
