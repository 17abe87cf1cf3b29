import { damaged } from '../formats';
import type { ColourSpace } from './colour';

interface Box {
  type: string;
  body: Buffer;
}

/** Refuses a box that overruns, since the decoder would fill a cut-off picture in without a word. */
function boxesIn(bytes: Buffer, until?: string) {
  const boxes: Box[] = [];
  for (let at = 0; at + 8 <= bytes.length && (!until || boxes.at(-1)?.type !== until);) {
    const declared = bytes.readUInt32BE(at);
    const size = declared === 1 ? Number(bytes.readBigUInt64BE(at + 8)) : declared;
    const [start, end] = [at + (declared === 1 ? 16 : 8), size ? at + size : bytes.length];
    if (end < start || end > bytes.length) throw damaged('image');
    boxes.push({ type: bytes.toString('latin1', at + 4, at + 8), body: bytes.subarray(start, end) });
    at = end;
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

/** The main picture's colour space, which neither decoder reports. A gain map has another. */
export function readColourSpace(file: Buffer): ColourSpace | undefined {
  // Some cameras append data of their own, which is not made of boxes.
  const leading = boxesIn(file, 'mdat');
  const top = leading.some(({ type }) => type === 'meta') ? leading : boxesIn(file, 'meta');
  const meta = boxesIn(bodyOf(top, 'meta').subarray(4));
  const primary = bodyOf(meta, 'pitm');
  const itemProperties = boxesIn(bodyOf(meta, 'iprp'));
  const all = boxesIn(bodyOf(itemProperties, 'ipco'));
  const item = primary.readUIntBE(4, primary[0] === 0 ? 2 : 4);
  const colour = propertiesOf(item, bodyOf(itemProperties, 'ipma'))
    .flatMap((place) => all[place - 1] ?? [])
    .find(({ type, body }) => type === 'colr' && body.toString('latin1', 0, 4) === 'nclx');
  return colour && { primaries: colour.body.readUInt16BE(4), transfer: colour.body.readUInt16BE(6) };
}
