import { open } from 'node:fs/promises';
import { damaged } from '../formats';
import type { ColourSpace } from './colour';

interface Box {
  type: string;
  body: Buffer;
}

/** Any other may be data that a camera has appended, which is not made of boxes. */
const ESSENTIAL = ['mdat', 'moov', 'moof', 'meta'];

/** MP4, MOV, HEIC and AVIF are all made of boxes. One of size 0 takes all the `room` that is left. */
function readHeader(bytes: Buffer, room: number) {
  const declared = bytes.readUInt32BE(0);
  const size = declared === 1 ? Number(bytes.readBigUInt64BE(8)) : declared || room;
  const length = declared === 1 ? 16 : 8;
  return {
    type: bytes.toString('latin1', 4, 8),
    size,
    length,
    fits: size >= length && size <= room,
  };
}

/** The decoders take what there is of such a file without a word. */
export async function isCutShort(source: string) {
  const file = await open(source);
  try {
    const { size: end } = await file.stat();
    for (let at = 0; at + 8 <= end;) {
      const { buffer } = await file.read(Buffer.alloc(16), 0, 16, at);
      const { type, size, fits } = readHeader(buffer, end - at);
      if (!fits) return ESSENTIAL.includes(type);
      at += size;
    }
    return false;
  } finally {
    await file.close();
  }
}

function boxesIn(bytes: Buffer) {
  const boxes: Box[] = [];
  for (let at = 0; at + 8 <= bytes.length;) {
    const { type, size, length, fits } = readHeader(bytes.subarray(at), bytes.length - at);
    if (!fits) break;
    boxes.push({ type, body: bytes.subarray(at + length, at + size) });
    at += size;
  }
  return boxes;
}

function bodyOf(boxes: Box[], type: string) {
  const box = boxes.find((each) => each.type === type);
  if (!box) throw damaged('image');
  return box.body;
}

/** The places, from 1, of an item's properties. */
function propertiesOf(item: number, associations: Buffer) {
  const idBytes = associations[0] === 0 ? 2 : 4;
  const placeBytes = associations[3] & 1 ? 2 : 1;
  const placeMask = placeBytes === 2 ? 0x7fff : 0x7f;
  for (let at = 8; at < associations.length;) {
    const [start, count] = [at + idBytes + 1, associations[at + idBytes]];
    if (associations.readUIntBE(at, idBytes) === item) {
      return Array.from(
        { length: count },
        (_, index) => associations.readUIntBE(start + index * placeBytes, placeBytes) & placeMask,
      );
    }
    at = start + count * placeBytes;
  }
  return [];
}

/** The colour space of a HEIF's main picture, which neither decoder reports. A gain map has another. */
export function readColourSpace(file: Buffer): ColourSpace | undefined {
  const meta = boxesIn(bodyOf(boxesIn(file), 'meta').subarray(4));
  const primary = bodyOf(meta, 'pitm');
  const itemProperties = boxesIn(bodyOf(meta, 'iprp'));
  const all = boxesIn(bodyOf(itemProperties, 'ipco'));
  const item = primary.readUIntBE(4, primary[0] === 0 ? 2 : 4);
  const colour = propertiesOf(item, bodyOf(itemProperties, 'ipma'))
    .flatMap((place) => all[place - 1] ?? [])
    .find(({ type, body }) => type === 'colr' && body.toString('latin1', 0, 4) === 'nclx');
  return (
    colour && { primaries: colour.body.readUInt16BE(4), transfer: colour.body.readUInt16BE(6) }
  );
}
