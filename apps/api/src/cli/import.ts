import { importArtists } from '../artists/import-file';
import type { Settings } from '../settings';
import { withCore } from './core';
import { withProgress } from './progress';

export function importFile(settings: Settings, file: string) {
  return withCore(settings, async (core) => {
    const {
      count,
      repeats,
      ignoredColumns = [],
    } = await withProgress((report) => importArtists(core, file, report));
    console.log(`Imported ${count.toLocaleString('en')} ${count === 1 ? 'artist' : 'artists'}.`);
    if (repeats > 0)
      console.log(`Entries that repeated an earlier id, and replaced it: ${repeats}.`);
    if (ignoredColumns.length > 0) console.log(`Columns left out: ${ignoredColumns.join(', ')}.`);
  });
}
