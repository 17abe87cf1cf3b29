import { setImmediate as breathe } from 'node:timers/promises';
import type { Geo } from '@callboard/contract';
import { maskContacts } from '../../artists/mask-contacts';
import { inSlices } from '../../pacing';
import { wordsOf } from '../../text/words';
import { pick, withRoom, type Column } from './columns';
import { CreditLexicon, Dictionary, keysOfName, Lexicon, SkillLexicon } from './dictionary';
import { Ids } from './ids';
import { CodeLists, SharedLists, type Lists } from './lists';
import { sortByKey } from './radix-sort';
import { firstSlot } from './selection';
import { chordOf, curvePosition, toVector, type Vector } from './sphere';

/** What search knows of a visible artist. Instants are milliseconds, and the point is coarse. */
export interface ArtistRow {
  id: string;
  stageName: string;
  categories: string[];
  gender: string;
  birthYear: number;
  heightCm: number | null;
  languages: string[];
  skills: string[];
  /** The words of their credits, as the table's `CreditLexicon` numbers them. */
  creditCodes: number[];
  experience: string;
  point: Geo;
  hasReel: boolean;
  hasPortfolio: boolean;
  lastActiveAt: number;
  firstVisibleAt: number;
}

export const FIELDS = [
  'category',
  'gender',
  'exp',
  'lang',
  'skills',
  'name',
  'credit',
  'trait',
] as const;
export type FieldName = (typeof FIELDS)[number];
export const perField = <T>(make: (field: FieldName) => T) =>
  Object.fromEntries(FIELDS.map((field) => [field, make(field)])) as Record<FieldName, T>;

/** Traits affect only rank. An artist's main category is one, under the category's id. */
export const HAS_REEL = 'has a reel';
export const HAS_PORTFOLIO = 'has a portfolio';

const KIND_BITS = 0b111111;

const newDictionaries = () => ({
  id: new Ids(),
  category: new Dictionary(),
  gender: new Dictionary(),
  exp: new Dictionary(),
  lang: new Dictionary(),
  trait: new Dictionary(),
  skills: new SkillLexicon(),
  /** Each word of a name is an entry of its own. */
  name: new Lexicon(keysOfName),
  credit: new CreditLexicon(),
});

const newLists = ({ category, gender, exp, lang, trait }: ReturnType<typeof newDictionaries>) => ({
  category: new SharedLists(category),
  gender: new SharedLists(gender),
  exp: new SharedLists(exp),
  lang: new SharedLists(lang),
  trait: new SharedLists(trait),
  skills: new CodeLists(),
  name: new CodeLists(),
  credit: new CodeLists(),
});

const newColumns = () => ({
  id: new Uint32Array(),
  curve: new Uint32Array(),
  x: new Float64Array(),
  y: new Float64Array(),
  z: new Float64Array(),
  birthYear: new Uint16Array(),
  /** Zero when unknown. */
  heightCm: new Uint16Array(),
  lastActiveAt: new Float64Array(),
  firstVisibleAt: new Float64Array(),
});

/** Artists in columns, one slot each. Slots are only ever added; a changed artist gets a new one. */
export class ArtistTable {
  readonly columns = newColumns();
  readonly lists;
  size = 0;
  /** By id code: the artist's slot plus one, or zero. */
  private slots = new Uint32Array();

  constructor(readonly dictionaries = newDictionaries()) {
    this.lists = newLists(dictionaries);
  }

  idAt(slot: number) {
    return this.dictionaries.id.textOf(this.columns.id[slot]);
  }

  compareIds(slot: number, other: number) {
    return this.dictionaries.id.compare(this.columns.id[slot], this.columns.id[other]);
  }

  slotOf(id: string): number | undefined {
    const code = this.dictionaries.id.find(id);
    return code !== undefined && this.slots[code] ? this.slots[code] - 1 : undefined;
  }

  idFollows(slot: number, id: Buffer) {
    return this.dictionaries.id.compareTo(this.columns.id[slot], id, 0, id.length) > 0;
  }

  /** Infinite if there is no origin. */
  chordToNearest(origins: readonly Vector[], slot: number) {
    const { x, y, z } = this.columns;
    let nearest = Infinity;
    for (const from of origins) {
      nearest = Math.min(nearest, chordOf(x[slot] - from.x, y[slot] - from.y, z[slot] - from.z));
    }
    return nearest;
  }

  /** Whether a whole title or role of the artist's credits is these words. */
  hasCreditText(slot: number, words: readonly number[]) {
    const { credit } = this.lists;
    const { end } = this.dictionaries.credit;
    for (let at = credit.startOf(slot); at < credit.endOf(slot); at++) {
      const from = at;
      let isSame = true;
      for (; credit.codes[at] !== end; at++) isSame &&= credit.codes[at] === words[at - from];
      if (isSame && at - from === words.length) return true;
    }
    return false;
  }

  /** A block's slots that are nearer than the limit. Without a branch, since half of them may be. */
  bitsNear({ x, y, z }: Vector, limit: number, block: number) {
    const { x: xs, y: ys, z: zs } = this.columns;
    const end = Math.min(this.size, firstSlot(block + 1));
    let bits = 0;
    for (let slot = firstSlot(block); slot < end; slot++) {
      bits |= Number(chordOf(xs[slot] - x, ys[slot] - y, zs[slot] - z) < limit) << slot;
    }
    return bits;
  }

  forget(slot: number) {
    this.slots[this.columns.id[slot]] = 0;
  }

  append(row: ArtistRow): number {
    const slot = this.size++;
    const { columns } = this;
    if (slot >= columns.id.length) {
      const all: Record<string, Column> = columns;
      for (const name in all) all[name] = withRoom(all[name], this.size);
    }
    const code = this.dictionaries.id.add(row.id);
    this.slots = withRoom(this.slots, code + 1);
    this.slots[code] = slot + 1;

    const { x, y, z } = toVector(row.point);
    columns.id[slot] = code;
    columns.curve[slot] = curvePosition(row.point);
    columns.x[slot] = x;
    columns.y[slot] = y;
    columns.z[slot] = z;
    columns.birthYear[slot] = row.birthYear;
    columns.heightCm[slot] = row.heightCm ?? 0;
    columns.lastActiveAt[slot] = row.lastActiveAt;
    columns.firstVisibleAt[slot] = row.firstVisibleAt;
    this.appendLists(row);
    return slot;
  }

  private appendLists(row: ArtistRow) {
    const { lists, dictionaries } = this;
    lists.category.append(row.categories);
    lists.lang.append(row.languages);
    lists.gender.append([row.gender]);
    lists.exp.append([row.experience]);
    const traits = row.categories.slice(0, 1);
    if (row.hasReel) traits.push(HAS_REEL);
    if (row.hasPortfolio) traits.push(HAS_PORTFOLIO);
    lists.trait.append(traits);
    for (const skill of row.skills) {
      const code = dictionaries.skills.addSpelling(skill);
      if (code !== undefined) lists.skills.pushOnce(code);
    }
    lists.skills.endList();
    for (const word of wordsOf(maskContacts(row.stageName))) {
      lists.name.push(dictionaries.name.add(word));
    }
    lists.name.endList();
    lists.credit.append(row.creditCodes);
  }

  /** By place to about 5 km, then by main category and gender, so that matches share blocks. */
  private orderOf(slot: number) {
    const { category, gender } = this.lists;
    const kind =
      (category.codes[category.startOf(slot)] << 1) | (gender.codes[gender.startOf(slot)] & 1);
    return (this.columns.curve[slot] & ~KIND_BITS) | (kind & KIND_BITS);
  }

  private async currentSlotsByPlace() {
    const [current, orders] = [new Uint32Array(this.size), new Uint32Array(this.size)];
    let count = 0;
    await inSlices(this.size, (from, to) => {
      for (let slot = from; slot < to; slot++) {
        if (this.slots[this.columns.id[slot]] !== slot + 1) continue;
        current[count++] = slot;
        orders[slot] = this.orderOf(slot);
      }
    });
    return sortByKey(current.subarray(0, count), orders);
  }

  /** A copy without outdated slots and with neighbours together. Don't append meanwhile. */
  async sortedByPlace(): Promise<ArtistTable> {
    const order = await this.currentSlotsByPlace();
    const sorted = new ArtistTable(this.dictionaries);
    const [from, to]: Record<string, Column>[] = [this.columns, sorted.columns];
    for (const name in from) {
      await breathe();
      to[name] = pick(from[name], order);
    }
    const sortedLists: Record<FieldName, Lists> = sorted.lists;
    for (const field of FIELDS) {
      await breathe();
      sortedLists[field] = await this.lists[field].pick(order);
    }
    sorted.size = order.length;
    sorted.slots = new Uint32Array(this.slots.length);
    for (let slot = 0; slot < sorted.size; slot++) sorted.slots[sorted.columns.id[slot]] = slot + 1;
    return sorted;
  }
}
