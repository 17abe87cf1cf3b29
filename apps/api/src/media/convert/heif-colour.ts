import { bodyOf, boxesIn } from './boxes';
import type { ColourSpace } from './colour';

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
export function readColourSpace(index: Buffer): ColourSpace | undefined {
  const meta = boxesIn(index.subarray(4));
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
