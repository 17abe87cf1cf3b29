import type { Scoped } from '../facets/finding';
import type { Findings, ReadLine } from '../findings';
import { isAboutTheJob } from '../structure/labels';
import { STANDING } from '../structure/standing';
import { has, roleBlocks, type Block } from './blocks';
import { describesSomebody, FOR_EVERYONE, hasAge, namesATrade, titleEnd } from './heads';

/** A role's own lines, and the sentences of the project that hold for it. */
export interface Role extends Scoped<Findings> {
  lines: ReadLine[];
  /** False when the whole text is one role, and so its first line may be no title. */
  hasHead: boolean;
  /** One of a list of characters, so that a trade in its title is the character's. */
  isCharacter: boolean;
}

const findingsIn = (lines: ReadLine[]) => lines.flatMap(({ findings }) => findings);
const isOfTerms = ({ statement }: Findings) =>
  statement.zones.includes('terms') || isAboutTheJob(statement.label);

/** The last role runs on into the project's own closing lines, so it is held to the others' form. */
function trimLast(blocks: Block[]) {
  const [last, others] = [blocks[blocks.length - 1], blocks.slice(0, -1)];
  const paragraphsOf = ({ lines }: Block) =>
    lines.slice(1).filter(({ opensParagraph }) => opensParagraph).length;
  const isOneLine = others.every(({ lines }) => lines.length === 1);
  const hasOwnTerms = others.some(({ lines }) => has(lines.slice(1), isOfTerms));
  let paragraphs = Math.min(...others.map(paragraphsOf));
  const end = last.lines.findIndex(
    (line, at) =>
      at > 0 &&
      (isOneLine ||
        (line.opensParagraph && paragraphs-- <= 0) ||
        (!hasOwnTerms &&
          has([line], isOfTerms) &&
          line.findings[0].statement.zones[0] === 'terms')),
  );
  if (end > 0) last.lines = last.lines.slice(0, end);
}

const asksForATrade = ({ trades }: Findings) =>
  trades.some(
    ({ trade, standing, isAbility }) =>
      trade.isPerson && trade.category !== 'actor' && !isAbility && standing >= STANDING.stated,
  );
const keysOf = ({ statement }: Findings) => statement.keys(statement.whole);

/** "Dancers must bring heels" and "Meera must swim" stand apart, but are not said of everyone. */
function addresseesOf(findings: Findings, blocks: Block[]) {
  const keys = ` ${keysOf(findings)} `;
  if (
    !/\b(?:must|should|needs?|have to|roles?|characters?|nos?|except|apart|other than)\b/.test(keys)
  )
    return blocks;
  const numbers = /\b(?:roles?|characters?|nos?) ((?:\d\d? (?:, |and |- )?)+)/
    .exec(keys)?.[1]
    .match(/\d+/g);
  const subjects = findings.trades.filter(
    ({ trade, standing, end }) =>
      trade.isPerson &&
      standing >= STANDING.passing &&
      /^(?:\w+ )?(?:must|should|need|will need|have to)/.test(
        findings.statement.after({ start: end, end }),
      ),
  );
  const named = blocks.filter(({ lines: [head] }, at) => {
    const [first] = head.findings;
    const title = first?.statement.keys({ start: 0, end: titleEnd(first) });
    const isItsTrade = first?.trades.some(({ trade }) =>
      subjects.some((each) => each.trade.category === trade.category),
    );
    return (
      numbers?.includes(String(at + 1)) ||
      isItsTrade ||
      (title &&
        !namesATrade(head) &&
        title.length > 2 &&
        keys.includes(` ${title} `) &&
        /\b(?:must|should|needs?)\b/.test(keys))
    );
  });
  const hasTrade = ({ lines: [head] }: Block) => namesATrade(head);
  const isException = /\b(?:except|apart from|other than)\b/.test(keys);
  if (isException) return blocks.filter((block) => !named.includes(block));
  if (subjects.some(({ trade }) => trade.category === 'actor'))
    return blocks.filter(
      (block) => named.includes(block) || !hasTrade(block) || /^hero/i.test(block.lines[0].text),
    );
  return named.length > 0 ? named : blocks;
}

/** The roles that a text lists, in order. Where it lists no two, it is all one role. */
export function rolesOf(all: ReadLine[], most: number): Role[] {
  const found = roleBlocks(all);
  const blocks = found.slice(0, most);
  const surplus = new Set(found.slice(most).flatMap((block) => block.lines));
  const lines = all.filter((line) => !surplus.has(line));
  if (blocks.length < 2)
    return [{ lines, hasHead: false, isCharacter: false, own: findingsIn(lines), shared: [] }];
  trimLast(blocks);

  const isForEveryone = (findings: Findings, head: ReadLine) =>
    findings !== head.findings[0] &&
    FOR_EVERYONE.test(keysOf(findings)) &&
    !describesSomebodyAlone(findings);
  const owns = blocks.map(({ lines: own }) =>
    findingsIn(own).filter((findings) => !isForEveryone(findings, own[0])),
  );
  const claimed = new Set([...owns.flat(), ...blocks.flatMap(({ group }) => findingsIn(group))]);
  const common = findingsIn(lines)
    .filter((findings) => !claimed.has(findings))
    .map((findings) => ({ findings, addressees: addresseesOf(findings, blocks) }));
  const untraded = blocks.filter(({ lines: own }) => !has(own, asksForATrade));
  const isInACast = (block: Block) =>
    untraded.length * 2 + Number(untraded.includes(block)) > blocks.length;
  return blocks.map((block, at) => ({
    lines: block.lines,
    hasHead: true,
    isCharacter:
      isInACast(block) &&
      has(block.lines, (each) => describesSomebody(each) || each.ages.length > 0) &&
      (!namesATrade(block.lines[0]) || has(block.lines, hasAge)),
    own: owns[at],
    shared: [
      ...findingsIn(block.group),
      ...common
        .filter(({ addressees }) => addressees.includes(block))
        .map(({ findings }) => findings),
    ],
  }));
}

const describesSomebodyAlone = (findings: Findings) =>
  /\b(?:all genders|all ethnic|everyone (?:else|knows|loves))/.test(keysOf(findings)) ||
  (!/^(?:\w+ )?(?:all|both|each|every)/.test(keysOf(findings)) &&
    !/\b(?:must|should|need)/.test(keysOf(findings)));
