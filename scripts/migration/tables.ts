import { createRequire } from 'node:module';
import type * as Kit from 'drizzle-kit/api';
import * as schema from '../../apps/api/src/db/schema';

// Its ES module build calls `require`, and so fails to load.
const kit: typeof Kit = createRequire(import.meta.url)('drizzle-kit/api');

interface Table {
  columns: Record<string, { notNull: boolean; default?: unknown; identity?: unknown }>;
}
export interface Snapshot {
  id: string;
  tables: Record<string, Table>;
}

export const currentTables = (released: Snapshot, id: string): Snapshot => ({
  ...kit.generateDrizzleJson(schema, released.id, undefined, 'snake_case'),
  id,
});

/** Everything released and everything new, with new columns open to nulls until they are filled. */
function sideBySide(released: Snapshot, current: Snapshot): Snapshot {
  const tables = { ...current.tables };
  for (const [name, table] of Object.entries(released.tables)) {
    const columns = { ...table.columns };
    for (const [key, column] of Object.entries(current.tables[name]?.columns ?? {})) {
      const fillsItself = column.default !== undefined || column.identity !== undefined;
      columns[key] ??= { ...column, notNull: column.notNull && fillsItself };
    }
    tables[name] = { ...table, columns };
  }
  return { ...current, tables };
}

/** Adding comes apart from removing, so that data can be carried from the old to the new between. */
export async function tableChanges(released: Snapshot, current: Snapshot) {
  const both = sideBySide(released, current);
  return {
    adding: await kit.generateMigration(released, both),
    removing: await kit.generateMigration(both, current),
  };
}
