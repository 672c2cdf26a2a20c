import {createHash} from 'node:crypto';
import fc from 'fast-check';
import * as z from 'zod';

type Path = (string | number)[];
type JsonSchema = z.core.JSONSchema.JSONSchema;

/** Half are at or just past a limit, since only a value that passes its checks gets far. */
function sizes(limits: number[], most: number): fc.Arbitrary<number> {
  return fc
    .oneof(
      fc.constantFrom(...limits.flatMap(limit => [limit, limit, limit + 1])),
      fc.integer({min: 50, max: 100}).map(share => most ** (share / 100)),
    )
    .map(size => Math.floor(Math.min(size, most)));
}

/** An index takes repeated text of almost any length, but not this. */
const noise = (length: number): string =>
  createHash('shake256', {outputLength: length})
    .digest('base64url')
    .slice(0, length);

// Two of these grow when they are lowered or normalised.
const UNITS = ['x', '9', ' ', '🌲', '\u0301', 'İ', 'ﷺ', 'a.', '%', '\\', '\n'];

function longTexts(usual: unknown, most: number): fc.Arbitrary<string> {
  const lengths = sizes([32, 120, 200, 500, 2000, 5000], most);
  const letters = [...(typeof usual === 'string' && usual ? usual : '1')];
  return fc.oneof(
    lengths.map(noise),
    fc
      .tuple(fc.constantFrom(...UNITS), lengths)
      .map(([unit, length]) => unit.repeat(length)),
    fc
      .tuple(fc.nat(letters.length - 1), lengths)
      .map(([at, length]) =>
        letters.with(at, letters[at]!.repeat(length)).join(''),
      ),
  );
}

const idOf = (index: number): string =>
  `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

/** Each kind of huge value to put in place of the usual one. They are JSON text, since `stringify` cannot go as deep. */
export function hugeValues(
  usual: unknown,
  most: number,
): fc.Arbitrary<string>[] {
  const item: unknown = (Array.isArray(usual) ? usual[0] : usual) ?? {};
  const items = fc.constantFrom<(index: number) => unknown>(
    index => (typeof item === 'object' ? {...item, key: `k${index}`} : item),
    idOf,
    index => index,
    () => null,
  );
  const wide = fc
    .tuple(items, sizes([10, 200, 1000, 2000], most / 10), fc.nat(3))
    .map(([itemAt, length, shape]) => {
      const list = Array.from({length}, (_, index) => itemAt(index));
      return JSON.stringify(shape === 0 ? {...list} : list);
    });
  const deep = fc
    .tuple(
      fc.constantFrom(['[', ']'], ['{"a":', '}'], ['[{"description":', '}]']),
      sizes([30, 2000, 7000], most / 2),
    )
    .map(
      ([[open, close], depth]) =>
        `${open.repeat(depth)}1${close.repeat(depth)}`,
    );
  const texts = longTexts(usual, most);
  const long = fc.oneof(
    {weight: 4, arbitrary: texts.map(text => JSON.stringify(text))},
    texts.map(text => JSON.stringify({[text]: text})),
    sizes([10, 16, 308], 1000).map(digits => '9'.repeat(digits)),
  );
  return [wide, deep, long];
}

/** The same for an address or a header: as it is, and as a cursor would hold it. */
export function hugeTexts(usual: unknown): fc.Arbitrary<string>[] {
  return hugeValues(usual, 16_000).map(kind =>
    fc.tuple(kind, fc.nat(3)).map(([json, way]) => {
      if (way === 0) return Buffer.from(json).toString('base64url');
      return json.startsWith('"') ? (JSON.parse(json) as string) : json;
    }),
  );
}

function placesUnder(schema: JsonSchema, value: unknown): Path[] {
  if (typeof value !== 'object' || value === null) return [[]];
  const shapes = schema.anyOf ?? schema.oneOf ?? [schema];
  const parts: Record<string, JsonSchema> = Array.isArray(value)
    ? {0: schema.items}
    : Object.assign({}, ...shapes.map(shape => shape.properties));
  const inner = Object.keys({...parts, ...value}).flatMap(key =>
    placesUnder(parts[key] ?? {}, valueAt(value, [key])).map(path => [
      key,
      ...path,
    ]),
  );
  return [[], ...inner];
}

/** The whole body, each part of it, and each optional part that it leaves out. */
export function placesIn(schema: z.ZodType | undefined, body: unknown): Path[] {
  const options = {io: 'input', unrepresentable: 'any'} as const;
  return placesUnder(schema ? z.toJSONSchema(schema, options) : {}, body);
}

export function valueAt(body: unknown, path: Path): unknown {
  return path.reduce(
    (outer, key) => (outer as Record<string, unknown>)[key],
    body,
  );
}

/** The body's JSON, with this JSON at one place. */
export function withJsonAt(body: unknown, path: Path, json: string): string {
  if (path.length === 0) return json;
  const copy: unknown = structuredClone(body);
  Object.assign(valueAt(copy, path.slice(0, -1))!, {[path.at(-1)!]: '<here>'});
  return JSON.stringify(copy).replace('"<here>"', () => json);
}
