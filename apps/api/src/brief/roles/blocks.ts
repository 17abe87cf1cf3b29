import type { Findings, ReadLine } from '../findings';
import { describesSomebody, hasAge, hasGender, namesATrade, type Shape } from './heads';

/** The lines of one role. */
export interface Block {
  shape: Shape;
  lines: ReadLine[];
  /** The heading that it is listed under: "FEMALE ROLES", "Dancers". */
  group: ReadLine[];
}

interface Page {
  lines: ReadLine[];
  shapes: (Shape | undefined)[];
}

/** How far below its first line a role says who it is for. */
const LOOK_AHEAD = 4;
const ENDS_ROLES = new Set<ReadLine['label']>([
  'roles',
  'pay',
  'deadline',
  'dates',
  'apply',
  'story',
  'company',
  'note',
  'place',
]);

export const has = (lines: ReadLine[], test: (findings: Findings) => boolean) =>
  lines.some(({ findings }) => findings.some(test));

function countsOf<Key>(keys: Key[]) {
  const counts = new Map<Key, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return (key: Key) => counts.get(key) ?? 0;
}

/** A role with no age or gender is known by looking like the others. */
function shapesOf(lines: ReadLine[]) {
  const [shapes, forms] = [lines.map(({ shape }) => shape), lines.map(({ form }) => form)];
  const namedWith = countsOf(forms.filter((form, at) => form && shapes[at] === 'named'));
  const first = shapes.findIndex((shape, at) => shape === 'named' && namedWith(forms[at]) >= 2);
  const isInTheList = (at: number) =>
    at > first || (at === first - 1 && !lines[first].opensParagraph && at > 0);
  return shapes.map((shape, at) =>
    namedWith(forms[at]) >= 2 && isInTheList(at) ? 'named' : shape,
  );
}

/** The first lines of the roles, where the writer has numbered or labelled them. */
function markedHeads({ lines, shapes }: Page): Set<ReadLine> {
  const markOf = (line: ReadLine, at: number) =>
    line.marker === 'number' && (!line.label || shapes[at])
      ? 'number'
      : shapes[at] === 'labelled'
        ? line.text.slice(0, 4).toLowerCase()
        : undefined;
  const marks = lines.map(markOf);
  for (const mark of [...new Set(marks)].slice(0, 6)) {
    const places = marks.flatMap((each, at) => (mark && each === mark ? at : []));
    const isRole = (at: number, nth: number) =>
      namesATrade(lines[at]) ||
      has(
        lines.slice(at, Math.min(at + LOOK_AHEAD, places[nth + 1] ?? Infinity)),
        describesSomebody,
      );
    // "Male, 30s" above each "Role: …" makes the label a detail.
    const isDetail =
      mark !== 'number' &&
      places.every((at) => !lines[at].opensParagraph && shapes[at - 1] === 'bare');
    const roles = places.filter(isRole);
    if (roles.length < 2 || isDetail) continue;
    // Numbered steps on how to apply may follow the roles.
    return new Set(
      places
        .filter(
          (at) =>
            roles.includes(at) ||
            (at < roles[roles.length - 1] && at > roles[0]) ||
            shapes[at] === 'labelled' ||
            (shapes[at] && at - roles[roles.length - 1] <= 2),
        )
        .map((at) => lines[at]),
    );
  }
  return new Set();
}

/** The lines below a heading, as far as the next role. */
function detailsBelow({ lines, shapes }: Page, at: number) {
  const isTitle = !lines.slice(1, at + 1).some(({ opensParagraph }) => opensParagraph) && at < 3;
  const below = lines.slice(at + 1, at + LOOK_AHEAD);
  const end = below.findIndex(
    ({ opensParagraph }, place) =>
      opensParagraph && (place > 0 || isTitle || shapes[at + 1] !== 'bare'),
  );
  return end < 0 ? below : below.slice(0, end);
}

const isListItem = ({ lines, shapes }: Page, at: number) =>
  (shapes[at] === 'named' || shapes[at] === 'bare') &&
  shapes[at + 1] === shapes[at] &&
  lines[at + 1].marker === lines[at].marker &&
  ((has([lines[at]], hasAge) && has([lines[at + 1]], hasAge)) ||
    (namesATrade(lines[at]) && namesATrade(lines[at + 1])) ||
    (shapes[at] === 'named' &&
      lines[at].form === lines[at + 1].form &&
      lines[at].form !== undefined));

/** A line opens a new role when it says again what the last one has already said. */
function opensRole(page: Page, at: number, last: Block | undefined) {
  const { lines, shapes } = page;
  const [line, shape] = [lines[at], shapes[at]];
  const isAnotherTrade =
    last && namesATrade(line) && namesATrade(last.lines[0]) && line.marker === last.lines[0].marker;
  if (shape === 'heading') {
    const below = detailsBelow(page, at);
    const followsARole =
      last &&
      has(last.lines, hasAge) &&
      (shapes[at + 1] === 'bare' || lines[at + 1]?.label) &&
      last.shape === 'heading' &&
      has(below, hasAge);
    return (
      (!last || line.opensParagraph || isAnotherTrade || followsARole) &&
      (namesATrade(line) || has([line, ...below], describesSomebody))
    );
  }
  if (!last || isListItem(page, at) || (isAnotherTrade && line.marker)) return true;
  const repeats = (test: (findings: Findings) => boolean) =>
    has([line], test) && has(last.lines, test);
  if (shape === 'labelled') return line.opensParagraph;
  if (
    last.shape === shape &&
    last.lines[0].marker === line.marker &&
    (last.lines.length === 1 || line.opensParagraph || isAnotherTrade)
  )
    return shape === 'named' || repeats(hasAge) || repeats(hasGender);
  if (shape === 'bare') return repeats(hasAge) || (line.opensParagraph && last.lines.length > 1);
  return line.opensParagraph || repeats(hasAge);
}

function blocksOf(page: Page, marked: Set<ReadLine>) {
  const { lines, shapes } = page;
  const blocks: Block[] = [];
  let [open, group]: [Block | undefined, ReadLine[]] = [undefined, []];
  lines.forEach((line, at) => {
    const shape = shapes[at];
    const standsApart = line.opensParagraph || line.text.endsWith(':');
    const isShort = shape === 'heading' || (!shape && !line.label && line.text.length < 30);
    const headsAList =
      isShort &&
      standsApart &&
      !marked.has(line) &&
      (marked.has(lines[at + 1]) || isListItem(page, at + 1));
    const isAnExtra =
      blocks.length > 0 &&
      line.opensParagraph &&
      (shape === 'named' || shape === 'heading') &&
      has([line, ...detailsBelow(page, at)], hasAge);
    if (marked.has(line)) blocks.push((open = { shape: shape ?? 'named', lines: [line], group }));
    else if (headsAList)
      [open, group] = [undefined, at > 0 || has([line], hasGender) ? [line] : []];
    else if (shape && (marked.size === 0 || isAnExtra) && opensRole(page, at, open))
      blocks.push((open = { shape, lines: [line], group }));
    else if (
      line.statements.length === 0 &&
      ENDS_ROLES.has(line.label) &&
      (line.opensParagraph || line.label === 'roles')
    )
      [open, group] = [undefined, []];
    else open?.lines.push(line);
  });
  return blocks;
}

/** A title or a signature can look like a role's first line, but seldom like the other roles'. */
function realRoles(blocks: Block[], lines: ReadLine[]) {
  const lookOf = ({ shape, lines: [head] }: Block) =>
    `${head.marker} ${shape === 'bare'} ${namesATrade(head)}`;
  const [lookingLike, formedLike] = [
    countsOf(blocks.map(lookOf)),
    countsOf(blocks.map(({ lines: [head] }) => head.form)),
  ];
  const isBulleted = blocks.filter(({ lines: [head] }) => head.marker).length >= 2;
  return blocks.filter((block, at) => {
    const [head] = block.lines;
    const own = block.lines.slice(0, LOOK_AHEAD);
    const isLikeOthers = lookingLike(lookOf(block)) > 1;
    const hasTheirForm =
      head.form !== undefined && formedLike(head.form) > 1 && block.shape === 'named';
    const isPreamble =
      at === 0 &&
      blocks.length > 2 &&
      block.shape === 'named' &&
      blocks.slice(1).every(({ shape }) => shape === 'heading');
    if (isPreamble) return false;
    if (has([head], hasAge) && (head.marker || !isBulleted || at > 0)) return true;
    if (isBulleted && !head.marker) return at > 0 && has(own, hasAge);
    if (
      head === lines[0] ||
      (head === lines[1] && !head.opensParagraph && at === 0 && block.shape === 'heading')
    )
      return (
        hasTheirForm ||
        (has(own, hasAge) &&
          isLikeOthers &&
          !/\b(?:casting|required|needed|wanted|auditions?|requirement)\b/i.test(head.text))
      );
    return (
      has(own, hasAge) ||
      hasTheirForm ||
      (isLikeOthers && (namesATrade(head) || has(own, hasGender)))
    );
  });
}

export function roleBlocks(lines: ReadLine[]): Block[] {
  const page = { lines, shapes: shapesOf(lines) };
  const marked = markedHeads(page);
  const blocks = blocksOf(page, marked);
  if (marked.size > 0) return blocks;
  const roles = realRoles(blocks, lines);
  // Two lines of one paragraph that look nothing alike tell of one role.
  const [first, second] = roles.map(({ lines: [head] }) => head);
  const isOne =
    roles.length === 2 &&
    !second.opensParagraph &&
    !second.marker &&
    (roles[0].shape !== roles[1].shape || first.form !== second.form);
  return isOne ? [] : roles;
}
