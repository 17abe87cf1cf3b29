// Writes the app's request types from the OpenAPI document that the API's routes declare.
import { writeFileSync } from 'node:fs';
import * as contract from '@callboard/contract';
import openapiTS, { astToString } from 'openapi-typescript';
import { pino } from 'pino';
import * as z from 'zod';
import { buildApp } from '../apps/api/src/app';
import type { Context } from '../apps/api/src/context';
import { readSettings } from '../apps/api/src/settings';

const OUTPUT = 'apps/mobile/src/services/api-types.ts';
const HEADING = '// Made by `npm run generate`, from the schemas of the API’s routes.\n';

/** Takes any call and does nothing. No handler runs here, so it stands in for every service. */
const inert: object = new Proxy(() => {}, {
  apply: () => inert,
  get(_target, name) {
    if (name === Symbol.toPrimitive) return () => '';
    if (name === Symbol.iterator) return () => [inert].values();
    return name === 'then' ? undefined : inert;
  },
});

const real = { settings: readSettings({}), log: pino({ enabled: false }), now: () => new Date() };
const context = new Proxy(real, {
  get: (known, name) => Reflect.get(known, name) ?? inert,
}) as Context;

interface Schema {
  properties?: object;
  propertyNames?: { enum?: string[] };
  additionalProperties?: unknown;
}

function forTheApp(key: string, value: Schema | null) {
  if (key.startsWith('/artist-app/')) return undefined;
  // A record with known keys would otherwise be typed as having any.
  const keys = value?.propertyNames?.enum;
  if (!keys) return value;
  const { propertyNames, additionalProperties, ...schema } = value;
  return { ...schema, properties: Object.fromEntries(keys.map((k) => [k, additionalProperties])) };
}

const fieldsOf = (shape: object) => Object.keys(shape).sort().join();
const contractNames = new Map(
  Object.entries(contract).flatMap(([name, schema]) =>
    schema instanceof z.ZodObject ? [[fieldsOf(schema.shape), name] as const] : [],
  ),
);
const schemas: Record<string, Schema> = {};

/** Writes each of the contract's objects once, under its name. */
function shared(_key: string, value: Schema | null) {
  const name = value?.properties && contractNames.get(fieldsOf(value.properties));
  if (!name || JSON.stringify((schemas[name] ??= value)) !== JSON.stringify(value)) return value;
  return { $ref: `#/components/schemas/${name}` };
}

const app = await buildApp(context);
await app.ready();
const document = JSON.parse(JSON.stringify(app.swagger(), forTheApp), shared);
document.components = { schemas };
const types = astToString(await openapiTS(document, { defaultNonNullable: false }));
const UNUSED = [/^ *\w+\?: never;\n/gm, /^ *\/\*\*.*\*\/\n/gm, /^ *headers: \{\n.*\n *\};\n/gm];
const trimmed = UNUSED.reduce((text, lines) => text.replace(lines, ''), types);
writeFileSync(OUTPUT, HEADING + trimmed.replaceAll('    ', '  '));
// Routes may have started timers.
process.exit();
