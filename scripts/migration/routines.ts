import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const STATEMENT = /(?:\$\$[^]*?\$\$|--.*|'[^']*'|[^;])+;/gy;
const DEFINITION = /^CREATE (OR REPLACE )?(FUNCTION|VIEW) (\w+)(\(\) RETURNS trigger)?/gm;

/** The statements of a folder's SQL files, in the order of their names. */
export function statementsIn(folder: string) {
  const files = existsSync(folder) ? readdirSync(folder).sort() : [];
  return files.flatMap((file) =>
    [...readFileSync(path.join(folder, file), 'utf8').matchAll(STATEMENT)].map(([text]) =>
      text.trim(),
    ),
  );
}

const definitionsIn = (sql: string[]) =>
  [...sql.join('\n').matchAll(DEFINITION)].map(([, replaces, kind, name, isTrigger]) => ({
    replaces,
    kind,
    name,
    isTrigger,
  }));

/** Takes away the triggers, then the views and functions, that the given migrations made. */
export function dropping(migrations: string[], sources: string[]) {
  const kept = definitionsIn(sources).flatMap(({ replaces, name }) => (replaces ? name : []));
  const made = definitionsIn(migrations).filter(({ name }) => !kept.includes(name));
  const drops = [
    ...made.filter(({ isTrigger }) => isTrigger),
    ...made.filter(({ isTrigger }) => !isTrigger).reverse(),
  ].map(
    ({ kind, name, isTrigger }) => `DROP ${kind} IF EXISTS ${name}${isTrigger ? ' CASCADE' : ''};`,
  );
  return [...new Set(drops)];
}

/** Functions, the views that use them, and the rest, which attaches triggers. */
export function byKind(sources: string[]) {
  const ofKind = (kind: string) => sources.filter((sql) => definitionsIn([sql])[0]?.kind === kind);
  return {
    definitions: [...ofKind('FUNCTION'), ...ofKind('VIEW')],
    triggers: sources.filter((sql) => definitionsIn([sql]).length === 0),
  };
}
