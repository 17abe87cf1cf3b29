// Rewrites the one migration that leads from the last released format to today's sources.
import { hash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { byKind, dropping, statementsIn } from './routines';
import { currentTables, tableChanges, type Snapshot } from './tables';

const DB = 'apps/api/src/db';
const MIGRATIONS = 'apps/api/migrations';
const JOURNAL = `${MIGRATIONS}/meta/_journal.json`;

const readJson = (file: string) => JSON.parse(readFileSync(file, 'utf8'));
const writeJson = (file: string, value: object) =>
  writeFileSync(file, `${JSON.stringify(value, null, 2)}\n`);

const format = readdirSync(`${DB}/released`).filter((name) => name.endsWith('.json')).length + 1;
const idx: number = readJson(`${DB}/released/format-${format - 1}.json`).migrationHashes.length;
const number = String(idx).padStart(4, '0');
const tag = `${number}_format_${format}`;
const [migrationFile, snapshotFile] = [`${tag}.sql`, `meta/${number}_snapshot.json`].map(
  (name) => `${MIGRATIONS}/${name}`,
);
for (const file of [migrationFile, snapshotFile]) rmSync(file, { force: true });

const journal: { entries: { idx: number; when: number; tag: string }[] } = readJson(JOURNAL);
journal.entries.length = idx;
const migrations = journal.entries.map(({ tag }) =>
  readFileSync(`${MIGRATIONS}/${tag}.sql`, 'utf8'),
);
const snapshots = readdirSync(`${MIGRATIONS}/meta`).filter((name) => /^\d/.test(name));
const released: Snapshot = readJson(`${MIGRATIONS}/meta/${snapshots.sort().at(-1)}`);

const current = currentTables(released, tag);
const { adding, removing } = await tableChanges(released, current);
const upgrade = statementsIn(`${DB}/upgrades/format-${format}`);
const routines = statementsIn(`${DB}/routines`);
const heading = `-- Made by \`npm run generate\`, from routines ${hash('sha1', routines.join())}.`;

if ([...adding, ...upgrade, ...removing].length > 0 || !migrations[idx - 1].startsWith(heading)) {
  const { definitions, triggers } = byKind(routines);
  const statements = [
    `${heading}\nSET LOCAL check_function_bodies = off;`,
    ...dropping(migrations, routines),
    ...adding,
    ...definitions,
    // No trigger is attached yet, so carrying data over sets nothing else off.
    ...upgrade,
    ...removing,
    ...triggers,
  ];
  writeFileSync(migrationFile, `${statements.join('\n--> statement-breakpoint\n')}\n`);
  writeJson(snapshotFile, current);
  const last = journal.entries[idx - 1];
  journal.entries.push({ ...last, idx, when: last.when + 1000, tag });
}
writeJson(JOURNAL, journal);
