import { inSlices, pacer } from '../../pacing';
import { Bounds } from './bounds';
import { Field } from './field';
import type { CodeLists } from './lists';
import { RangeIndex } from './range';
import { BLOCK_SLOTS, emptySet, REGION_SLOTS, Selection } from './selection';
import { FIELDS, perField, type ArtistRow, type ArtistTable, type FieldName } from './table';

/** Changed artists sit unsorted at the end. Past this share of them, the index is sorted again. */
const MAX_UNSORTED_SHARE = 1 / 16;
const MIN_UNSORTED_TO_SORT = 256;
const MIN_UNUSED_TO_RELOAD = 50_000;

/** Every visible artist, in the shapes that searches need. */
export class ArtistIndex {
  readonly blocks: Bounds;
  readonly regions: Bounds;
  readonly birthYears = new RangeIndex();
  readonly heights = new RangeIndex();
  private readonly current;
  private currentSelection: Selection | undefined;
  private changes = 0;

  private constructor(
    readonly table: ArtistTable,
    readonly fields: Record<FieldName, Field>,
  ) {
    this.blocks = new Bounds(table, BLOCK_SLOTS);
    this.regions = new Bounds(table, REGION_SLOTS);
    this.current = emptySet(table.size);
  }

  /** Lets other work run between its steps. The given table stays usable, but must not change. */
  static async of(unsorted: ArtistTable): Promise<ArtistIndex> {
    const table = await unsorted.sortedByPlace();
    const fields: Field[] = [];
    const pause = pacer();
    for (const name of FIELDS) {
      fields.push(await Field.of(table.lists[name], table.dictionaries[name]));
      await pause();
    }
    const index = new ArtistIndex(
      table,
      perField((name) => fields[FIELDS.indexOf(name)]),
    );
    await inSlices(table.size, (from, to) => {
      for (let slot = from; slot < to; slot++) index.addColumns(slot);
    });
    return index;
  }

  get everyone(): Selection {
    return (this.currentSelection ??= Selection.of(this.current, this.table.size));
  }

  get needsSorting() {
    return this.changes > Math.max(MIN_UNSORTED_TO_SORT, this.table.size * MAX_UNSORTED_SHARE);
  }

  /** Words that no artist has any more stay in the dictionaries until a reload. */
  get isMostlyUnused() {
    let [unused, all] = [0, 0];
    for (const field of Object.values(this.fields)) {
      unused += field.unusedValues;
      all += field.dictionary.texts.length;
    }
    return unused > Math.max(MIN_UNUSED_TO_RELOAD, all / 2);
  }

  /** Replaces the artists with these ids by those of them who are still visible. */
  update(ids: readonly string[], visible: readonly ArtistRow[]) {
    for (const id of ids) {
      const slot = this.table.slotOf(id);
      if (slot === undefined) continue;
      this.table.forget(slot);
      this.current.remove(slot);
      for (const name of FIELDS) this.fields[name].remove(slot);
    }
    for (const row of visible) {
      const slot = this.table.append(row);
      this.addColumns(slot);
      for (const name of FIELDS) this.fields[name].add(slot);
    }
    this.changes += ids.length;
    this.currentSelection = undefined;
  }

  /** Takes the credits of the slots that were loaded without them. */
  async adoptCredits(lists: CodeLists) {
    const { table } = this;
    const field = await Field.of(lists, table.dictionaries.credit);
    const pause = pacer();
    const own = table.lists.credit;
    for (let slot = lists.size; slot < table.size; slot++) {
      for (let at = own.startOf(slot); at < own.endOf(slot); at++) lists.push(own.codes[at]);
      lists.endList();
      field.add(slot);
      await pause();
    }
    for (let slot = 0; slot < table.size; slot++) if (!this.current.has(slot)) field.remove(slot);
    table.lists.credit = lists;
    this.fields.credit = field;
  }

  private addColumns(slot: number) {
    const { birthYear, heightCm } = this.table.columns;
    this.current.add(slot);
    this.blocks.add(slot);
    this.regions.add(slot);
    this.birthYears.add(slot, birthYear[slot]);
    this.heights.add(slot, heightCm[slot]);
  }
}
