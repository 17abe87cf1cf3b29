import { bodyOf, boxesIn } from './boxes';

const NORMAL_SPEED = 0x10000;
const PAUSE = -1;

function editsIn(list: Buffer) {
  const width = list[0] === 1 ? 8 : 4;
  const read = (at: number) =>
    width === 8 ? Number(list.readBigInt64BE(at)) : list.readInt32BE(at);
  const edits = [];
  for (let at = 8; edits.length < list.readUInt32BE(4); at += 2 * width + 4) {
    edits.push({
      length: read(at),
      from: read(at + width),
      speed: list.readInt32BE(at + 2 * width),
    });
  }
  return edits;
}

/**
 * An editor that saves without re-encoding leaves what was cut in the file, with a list of what to
 * play. Of that list, mediabunny follows only where the picture starts.
 */
export function readEdits(index: Buffer) {
  const movie = boxesIn(index);
  const header = bodyOf(movie, 'mvhd');
  const ticksASecond = header.readUInt32BE(header[0] === 1 ? 20 : 12);
  const tracks = movie
    .filter(({ type }) => type === 'trak')
    .map(({ body }) => {
      const track = boxesIn(body);
      const lists = track.flatMap((box) => (box.type === 'edts' ? boxesIn(box.body) : []));
      return {
        handler: bodyOf(boxesIn(bodyOf(track, 'mdia')), 'hdlr').toString('latin1', 8, 12),
        edits: lists.flatMap((box) => (box.type === 'elst' ? editsIn(box.body) : [])),
      };
    });
  const isFragmented = movie.some(({ type }) => type === 'mvex');
  const editsOf = (kind: string) => tracks.find(({ handler }) => handler === kind)?.edits ?? [];
  const secondsOf = (kind: string) =>
    editsOf(kind).reduce((sum, { length }) => sum + length, 0) / ticksASecond;
  const shown = editsOf('vide').filter(({ from }) => from !== PAUSE);
  return {
    isSpliced: shown.length > 1 || shown.some(({ speed }) => speed !== NORMAL_SPEED),
    endSec:
      isFragmented || !(secondsOf('vide') > 0)
        ? Infinity
        : Math.max(secondsOf('vide'), secondsOf('soun')),
  };
}
