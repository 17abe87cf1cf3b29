import { readdirSync } from 'node:fs';

const SOURCE = 'apps/api/src';

/** The API's folders and files, from the top. Each imports only those after it. */
const LAYERS = [
  ...['route-tests', 'testing', 'cli', 'demo'],
  ...['app', 'sweeps', 'context'],
  ...['exports', 'review-links', 'dashboard'],
  ...['casting'],
  ...['conversations', 'notifications', 'records'],
  ...['saved-searches', 'brief', 'search', 'annotations'],
  ...['artists', 'accounts'],
  ...['media', 'reference'],
  ...['http', 'core', 'db'],
  ...['text', 'log', 'settings', 'workers', 'paths', 'flush', 'pacing', 'operator-error'],
];

export function apiLayers(tests) {
  const unplaced = readdirSync(new URL(`../../${SOURCE}`, import.meta.url)).find(
    (name) => !name.includes('.test.') && !LAYERS.includes(name.replace(/\.ts$/, '')),
  );
  if (unplaced) throw new Error(`Give ${SOURCE}/${unplaced} a place in LAYERS.`);

  const forbidding = (files, prefix, above) => ({
    files: [`${SOURCE}/${files}`],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: `^${prefix}(${above.join('|')})(/|$)`, message: 'Imports only go down.' },
          ],
        },
      ],
    },
  });
  return LAYERS.slice(1).flatMap((layer, place) => {
    const above = LAYERS.slice(0, place + 1);
    return [
      forbidding(`${layer}.ts`, '\\./', above),
      ...[1, 2, 3].map((depth) =>
        forbidding(`${layer}/${'*/'.repeat(depth - 1)}*.ts`, `(\\.\\./){${depth}}`, above),
      ),
    ];
  });
}
