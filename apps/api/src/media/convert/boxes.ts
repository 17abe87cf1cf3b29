import { open } from 'node:fs/promises';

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

/**
 * The content of a file's index, `moov` or `meta`. Throws if the file is cut short, since the
 * decoders would take what there is of it without a word.
 */
export async function readIndex(source: string, indexType: 'moov' | 'meta') {
  const file = await open(source);
  const read = async (at: number, bytes: number) =>
    (await file.read(Buffer.alloc(bytes), 0, bytes, at)).buffer;
  try {
    const { size: end } = await file.stat();
    let index: Buffer | undefined;
    for (let at = 0; at + 8 <= end;) {
      const { type, size, length, fits } = readHeader(await read(at, 16), end - at);
      if (!fits && ESSENTIAL.includes(type)) throw new RangeError(`The ${type} box is cut short.`);
      if (!fits) break;
      if (type === indexType) index ??= await read(at + length, size - length);
      at += size;
    }
    if (!index) throw new RangeError(`There is no ${indexType} box.`);
    return index;
  } finally {
    await file.close();
  }
}

export function boxesIn(bytes: Buffer) {
  const boxes: Box[] = [];
  for (let at = 0; at + 8 <= bytes.length;) {
    const { type, size, length, fits } = readHeader(bytes.subarray(at), bytes.length - at);
    if (!fits) break;
    boxes.push({ type, body: bytes.subarray(at + length, at + size) });
    at += size;
  }
  return boxes;
}

export function bodyOf(boxes: Box[], type: string) {
  const box = boxes.find((each) => each.type === type);
  if (!box) throw new RangeError(`There is no ${type} box.`);
  return box.body;
}
