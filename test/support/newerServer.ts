import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {ROOT} from './builds';

interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  const?: unknown;
  enum?: string[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}

type Responses = Record<
  string,
  {content?: Record<string, {schema: JsonSchema}>}
>;

// Another test holds this file to the routes, so a new enum is found here with no change.
const api: {
  paths: Record<string, Record<string, {responses: Responses}>>;
  components: {schemas: Record<string, JsonSchema>};
} = JSON.parse(readFileSync(join(ROOT, 'docs/openapi.json'), 'utf8'));

export const NEW_VALUE = 'newer.value';

/** Whether to change the enum at this key of this object. */
export type Choice = (key: string, holder: Record<string, unknown>) => boolean;

function resolved(schema: JsonSchema): JsonSchema {
  if (schema.$ref)
    return resolved(api.components.schemas[schema.$ref.split('/').pop()!]!);
  const [first] = schema.anyOf ?? schema.oneOf ?? [];
  return first ? resolved(first) : schema;
}

function withNewValues(
  schema: JsonSchema,
  value: unknown,
  choose: Choice,
  chosen = false,
): unknown {
  const {enum: values, items, properties} = resolved(schema);
  if (value === null) return null;
  if (values) return chosen ? NEW_VALUE : value;
  if (items)
    return (value as unknown[]).map(item =>
      withNewValues(items, item, choose, chosen),
    );
  if (!properties) return value;
  const holder = value as Record<string, unknown>;
  return Object.fromEntries([
    ['addedLater', null],
    ...Object.entries(holder).map(([key, part]) => [
      key,
      withNewValues(properties[key] ?? {}, part, choose, choose(key, holder)),
    ]),
  ]);
}

/** Every JSON reply of every route. */
export const REPLIES = Object.entries(api.paths).flatMap(([path, methods]) =>
  Object.entries(methods).flatMap(([method, {responses}]) =>
    Object.entries(responses).flatMap(([status, {content}]) => {
      const schema = content?.['application/json']?.schema;
      return schema
        ? [{route: `${method.toUpperCase()} ${path}`, status, schema}]
        : [];
    }),
  ),
);

/** The real reply to a request such as `GET /me`, as a later release might give it. */
export function asNewerServer(
  line: string,
  {status, body}: {status: number; body: string},
  choose: Choice,
): string {
  // A fixed path comes before one with a parameter in its place.
  const [reply] = REPLIES.filter(
    ({route, ...other}) =>
      other.status === (status < 400 ? String(status) : 'default') &&
      new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(line),
  ).sort((a, b) => a.route.split('{').length - b.route.split('{').length);
  return reply && body
    ? JSON.stringify(withNewValues(reply.schema, JSON.parse(body), choose))
    : body;
}

const SAMPLES: Record<string, unknown> = {
  uuid: '00000000-0000-4000-8000-000000000000',
  date: '2027-03-01',
  'date-time': '2027-03-01T00:00:00Z',
  string: 'text',
  integer: 1,
  number: 1,
  boolean: true,
  object: {},
};

/** A reply with every part present, and a new value in every enum. */
export function newerSample(schema: JsonSchema): unknown {
  const {
    enum: values,
    items,
    properties,
    format,
    type,
    ...rest
  } = resolved(schema);
  if ('const' in rest) return rest.const;
  if (values) return NEW_VALUE;
  if (items) return [newerSample(items)];
  if (!properties) return SAMPLES[format ?? ''] ?? SAMPLES[[type].flat()[0]!];
  return Object.fromEntries(
    Object.entries(properties).map(([key, part]) => [key, newerSample(part)]),
  );
}

function enumKeysOf(schema: JsonSchema, key = ''): string[] {
  const {enum: values, items, properties = {}} = resolved(schema);
  if (values) return [key];
  if (items) return enumKeysOf(items, key);
  return Object.entries(properties).flatMap(([name, part]) =>
    enumKeysOf(part, name),
  );
}

/** The name of each property that holds an enum in some reply. */
export const ENUM_KEYS = [
  ...new Set(REPLIES.flatMap(({schema}) => enumKeysOf(schema))),
].filter(Boolean);
