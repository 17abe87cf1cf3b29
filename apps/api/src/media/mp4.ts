import type { FileHandle } from 'node:fs/promises';
import { MediaRefusal } from './formats';

/** Bytes to zero. A whole box is also renamed `free`, so no offset in the file moves. */
export interface Blank {
  start: number;
  end: number;
  typeAt?: number;
}

interface Box {
  type: string;
  start: number;
  body: number;
  end: number;
}

/** What playing needs. Places and devices are in `udta`, `meta`, `uuid` and makers' own boxes. */
const KEPT: Record<string, string[] | undefined> = {
  file: ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp'],
  moov: ['mvhd', 'iods', 'trak', 'mvex'],
  trak: ['tkhd', 'edts', 'mdia'],
  mdia: ['mdhd', 'hdlr', 'elng', 'minf'],
  moof: ['mfhd', 'traf'],
};
const PLAYED_TRACKS = ['vide', 'soun'];
const MAX_BOXES = 50_000;
const MAX_TABLE_BYTES = 4 * 1024 * 1024;

const damaged = () => new MediaRefusal('This video is damaged and cannot be read.');

function boxReader(file: FileHandle) {
  let boxesRead = 0;
  const read = async (start: number, length: number) =>
    (await file.read(Buffer.alloc(length), 0, length, start)).buffer;

  async function children(parent: Box) {
    const boxes: Box[] = [];
    for (let start = parent.body; start + 8 <= parent.end;) {
      const header = await read(start, 16);
      const declared = header.readUInt32BE(0);
      const size = declared === 1 ? Number(header.readBigUInt64BE(8)) : declared;
      const body = start + (declared === 1 ? 16 : 8);
      const end = declared === 0 ? parent.end : start + size;
      if (end < body || end > parent.end || ++boxesRead > MAX_BOXES) throw damaged();
      boxes.push({ type: header.toString('latin1', 4, 8), start, body, end });
      start = end;
    }
    return boxes;
  }

  /** The content of a nested box, after its version and flags. */
  async function content(parent: Box, ...types: string[]) {
    let box: Box | undefined = parent;
    for (const type of types) box &&= (await children(box)).find((child) => child.type === type);
    if (box && box.end - box.body > MAX_TABLE_BYTES) throw damaged();
    return box && (await read(box.body, box.end - box.body)).subarray(4);
  }

  return { children, content };
}

type BoxReader = ReturnType<typeof boxReader>;

/** Where a track's samples lie. Action cameras and drones record a GPS trail as a track. */
async function sampleRanges(reader: BoxReader, track: Box): Promise<Blank[]> {
  const table = (type: string) => reader.content(track, 'mdia', 'minf', 'stbl', type);
  const [sizes, runs, narrow] = [await table('stsz'), await table('stsc'), await table('stco')];
  const offsets = narrow ?? (await table('co64'));
  if (!sizes || !runs || !offsets) throw damaged();

  const ranges = [];
  const commonSize = sizes.readUInt32BE(0);
  for (let chunk = 0, run = 0, sample = 0; chunk < offsets.readUInt32BE(0); chunk++) {
    if (run + 1 < runs.readUInt32BE(0) && runs.readUInt32BE(16 + run * 12) === chunk + 1) run++;
    const samples = runs.readUInt32BE(8 + run * 12);
    const start = narrow
      ? offsets.readUInt32BE(4 + chunk * 4)
      : Number(offsets.readBigUInt64BE(4 + chunk * 8));
    let end = start + commonSize * samples;
    for (let left = commonSize ? 0 : samples; left > 0; left--) {
      end += sizes.readUInt32BE(8 + sample++ * 4);
    }
    ranges.push({ start, end });
  }
  return ranges;
}

/** Everything in an MP4 file besides its picture and sound. */
export async function findMetadata(file: FileHandle): Promise<Blank[]> {
  const reader = boxReader(file);
  const { size } = await file.stat();
  const blanks: Blank[] = [];
  const tracks = new Set<string>();
  let isFragmented = false;
  let bytes = 0;

  function blank(range: Blank) {
    bytes += range.end - range.start;
    if (range.end > size || bytes > size || blanks.length > MAX_BOXES * 4) throw damaged();
    blanks.push(range);
  }

  async function isPlayed(track: Box) {
    const handler = (await reader.content(track, 'mdia', 'hdlr'))?.toString('latin1', 4, 8) ?? '';
    tracks.add(handler);
    if (PLAYED_TRACKS.includes(handler)) return true;
    (await sampleRanges(reader, track)).forEach(blank);
    return false;
  }

  async function visit(parent: Box) {
    for (const box of await reader.children(parent)) {
      isFragmented ||= box.type === 'moof';
      const isKept =
        KEPT[parent.type]?.includes(box.type) && (box.type !== 'trak' || (await isPlayed(box)));
      if (!isKept) blank({ start: box.body, end: box.end, typeAt: box.start + 4 });
      else if (KEPT[box.type]) await visit(box);
    }
  }

  await visit({ type: 'file', start: 0, body: 0, end: size }).catch((error: unknown) => {
    // A table that promises more entries than it holds.
    throw error instanceof RangeError ? damaged() : error;
  });
  if (!tracks.has('vide')) throw new MediaRefusal('This MP4 file has no picture.');
  if (isFragmented && [...tracks].some((handler) => !PLAYED_TRACKS.includes(handler))) {
    throw new MediaRefusal('This video has a data track. Export it with picture and sound only.');
  }
  return blanks;
}

const ZEROS = Buffer.alloc(64 * 1024);

export async function applyBlanks(file: FileHandle, blanks: Blank[]) {
  for (const { start, end, typeAt } of blanks) {
    if (typeAt !== undefined) await file.write('free', typeAt);
    for (let at = start; at < end; at += ZEROS.length) {
      await file.write(ZEROS, 0, Math.min(ZEROS.length, end - at), at);
    }
  }
}
