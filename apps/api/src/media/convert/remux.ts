import path from 'node:path';
import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  type EncodedPacket,
  type InputAudioTrack,
  type InputTrack,
  type InputVideoTrack,
} from 'mediabunny';
import { damaged, MediaRefusal } from '../formats';
import { readIndex } from './boxes';
import { readEdits } from './edits';
import type { JobFiles } from './job';

/** H.264's Baseline, Main and High profiles, which are 8-bit 4:2:0. */
const COMMON_PICTURE = /^avc[13]\.(42|4d|64)/i;
/** AAC-LC and HE-AAC. */
const COMMON_SOUND = /^mp4a\.40\.0?(2|5|29)$/;
/** What H.264's level 4.2 allows, which the cheapest phones still decode: 1080p at 60 frames. */
const COMMON_PIXELS = 2048 * 1088;
const COMMON_PIXELS_A_SECOND = COMMON_PIXELS * 61;
const MAX_PIXELS = 4096 * 2304;
const [SEI_UNIT, RECOVERY_POINT] = [6, 6];

export type Remuxed =
  | { durationSec: number; isDemanding: boolean }
  /** Which part only ffmpeg can make playable. The picture includes the sound. */
  | { unplayable: 'picture' | 'sound' };

async function hasCommonPicture(track: InputVideoTrack, pixels: number) {
  const isCommon = COMMON_PICTURE.test((await track.getCodecParameterString()) ?? '');
  const transfer: string | null | undefined = (await track.getColorSpace()).transfer;
  return isCommon && pixels <= MAX_PIXELS && transfer !== 'pq' && transfer !== 'hlg';
}

const hasCommonSound = async (track: InputAudioTrack) =>
  COMMON_SOUND.test((await track.getCodecParameterString()) ?? '') &&
  (await track.getNumberOfChannels()) <= 6;

/** Leaves out the notes between a frame's parts (SEI), in which camcorders record their position. */
function withoutNotes(packet: EncodedPacket, lengthBytes: number) {
  const data = Buffer.from(packet.data.buffer, packet.data.byteOffset, packet.data.length);
  const kept = [];
  for (let at = 0; at < data.length;) {
    const unit = at + lengthBytes;
    const end = unit + data.readUIntBE(at, lengthBytes);
    if (end > data.length) throw damaged('video');
    const isNote = (data[unit] & 0x1f) === SEI_UNIT && data[unit + 1] !== RECOVERY_POINT;
    if (end > unit && !isNote) kept.push(data.subarray(at, end));
    at = end;
  }
  if (kept.length === 0) throw damaged('video');
  return packet.clone({ data: Buffer.concat(kept) });
}

/** Copies a track a packet at a time, and yields the time of each beforehand. */
async function* copy(track: InputTrack, add: (packet: EncodedPacket) => unknown) {
  for await (const packet of new EncodedPacketSink(track).packets()) {
    yield packet.timestamp;
    await add(packet);
  }
}

async function copyPicture(track: InputVideoTrack, output: Output, count: number) {
  const decoderConfig = await track.getDecoderConfig();
  if (!(decoderConfig?.description instanceof Uint8Array)) throw damaged('video');
  const lengthBytes = (decoderConfig.description[4] & 3) + 1;
  const source = new EncodedVideoPacketSource('avc');
  const [rotation, flip] = [await track.getRotation(), await track.getFlip()];
  output.addVideoTrack(source, { rotation, flip, maximumPacketCount: count });
  return copy(track, (packet) => source.add(withoutNotes(packet, lengthBytes), { decoderConfig }));
}

async function copySound(track: InputAudioTrack, output: Output) {
  const decoderConfig = await track.getDecoderConfig();
  const { packetCount } = await track.computePacketStats();
  if (!decoderConfig || packetCount === 0) return [];
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source, { maximumPacketCount: packetCount });
  return [copy(track, (packet) => source.add(packet, { decoderConfig }))];
}

/** Always advances the track that is behind, so that a player finds both close together. */
async function interleave(copies: AsyncGenerator<number>[], endSec: number) {
  const reached = new Map(copies.map((each) => [each, -Infinity]));
  while (reached.size > 0) {
    const [behind] = [...reached].reduce((a, b) => (b[1] < a[1] ? b : a));
    const step = await behind.next();
    if (step.done || step.value > endSec) reached.delete(behind);
    else reached.set(behind, step.value);
  }
}

async function rewrite(input: Input, { source, folder }: JobFiles): Promise<Remuxed> {
  if (!(await input.canRead())) return { unplayable: 'picture' };
  const { isSpliced, endSec } = readEdits(await readIndex(source, 'moov'));
  const picture = await input.getPrimaryVideoTrack();
  if (!picture) throw new MediaRefusal('This video has no picture.');
  const pixels = (await picture.getCodedWidth()) * (await picture.getCodedHeight());
  if (isSpliced || !(await hasCommonPicture(picture, pixels))) return { unplayable: 'picture' };
  const sound = await input.getPrimaryAudioTrack();
  const { packetCount, averagePacketRate } = await picture.computePacketStats();
  if (packetCount === 0) throw damaged('video');
  const isDemanding = pixels > COMMON_PIXELS || pixels * averagePacketRate > COMMON_PIXELS_A_SECOND;
  if (sound && !(await hasCommonSound(sound))) {
    return { unplayable: isDemanding ? 'picture' : 'sound' };
  }

  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new FilePathTarget(path.join(folder, 'full')),
  });
  const copies = [
    await copyPicture(picture, output, packetCount),
    ...(sound ? await copySound(sound, output) : []),
  ];
  await output.start();
  await interleave(copies, endSec);
  await output.finalize();
  const recordedSec = await input.computeDuration(sound ? [picture, sound] : [picture]);
  return { durationSec: Math.min(recordedSec, endSec), isDemanding };
}

/** Writes an MP4 or MOV anew from its H.264 and AAC alone, so that no tag or other track survives. */
export async function remux(files: JobFiles) {
  const input = new Input({ source: new FilePathSource(files.source), formats: [MP4, QTFF] });
  try {
    return await rewrite(input, files);
  } catch (error) {
    const isOurs = error instanceof MediaRefusal || (error instanceof Error && 'syscall' in error);
    throw isOurs ? error : damaged('video');
  } finally {
    input.dispose();
  }
}
