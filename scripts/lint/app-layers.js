import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const APP = 'apps/mobile';
const SOURCE = fileURLToPath(new URL(`../../${APP}/src`, import.meta.url));

/** The app's folders, from the top. Each imports only those after it. */
const LAYERS = ['components', 'hooks', 'services', 'stores', 'lib'];

const QUERY_HOOKS = ['useQuery', 'useQueries', 'useInfiniteQuery', 'useMutation', 'useQueryClient'];

/** The folder of `components` that a file, or an import made in it, lies in. */
function folderOf(file, imported = '.') {
  const target = imported.startsWith('@/')
    ? path.join(SOURCE, imported.slice(2))
    : imported.startsWith('.') && path.resolve(path.dirname(file), imported);
  const [layer, folder] = target ? path.relative(SOURCE, target).split(path.sep) : [];
  return layer === 'components' ? folder : undefined;
}

function readFolderImports() {
  const imports = new Map();
  const components = path.join(SOURCE, 'components');
  for (const name of readdirSync(components, { recursive: true })) {
    if (!/(?<!\.test)\.tsx?$/.test(name)) continue;
    const file = path.join(components, name);
    const sources = readFileSync(file, 'utf8').matchAll(/(?:from |import\()'([^']+)'/g);
    const folders = [...sources].flatMap(([, source]) => folderOf(file, source) ?? []);
    imports.set(folderOf(file), new Set([...(imports.get(folderOf(file)) ?? []), ...folders]));
  }
  return imports;
}

/** The shortest chain of imports from one folder to another, if there is one. */
function chainBetween(imports, from, to) {
  const chains = new Map([[from, [from]]]);
  for (const [folder, chain] of chains) {
    for (const next of imports.get(folder) ?? []) {
      if (!chains.has(next)) chains.set(next, [...chain, next]);
    }
  }
  return chains.get(to);
}

let folderImports;

const noCircles = {
  create: ({ filename, report }) => ({
    'ImportDeclaration, ExportNamedDeclaration[source], ImportExpression'(node) {
      const [own, other] = [folderOf(filename), folderOf(filename, node.source.value)];
      if (!other || other === own) return;
      const back = chainBetween((folderImports ??= readFolderImports()), other, own);
      if (back) report({ node, message: `Folders form a circle: ${[own, ...back].join(' → ')}.` });
    },
  }),
};

export function appLayers(tests) {
  const restricting = (files, restrictions) => ({
    files,
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', restrictions] },
  });
  const anyOf = (layers) => `^(@/|(\\.\\./)+)(${layers.join('|')})/`;
  const message = 'A screen goes through a hook.';
  return [
    restricting([`${APP}/app/**`, `${APP}/src/components/**`], {
      patterns: [{ regex: anyOf(['services']), message }],
      paths: [{ name: '@tanstack/react-query', importNames: QUERY_HOOKS, message }],
    }),
    ...LAYERS.slice(1).map((layer, place) =>
      restricting([`${APP}/src/${layer}/**`], {
        patterns: [{ regex: anyOf(LAYERS.slice(0, place + 1)), message: 'Imports only go down.' }],
      }),
    ),
    {
      files: [`${APP}/src/components/**`],
      ignores: tests,
      plugins: { app: { rules: { 'no-circles': noCircles } } },
      rules: { 'app/no-circles': 'error' },
    },
  ];
}
