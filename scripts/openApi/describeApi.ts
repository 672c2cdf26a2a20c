import * as domain from '@crewline/domain';
import swagger, {type SwaggerTransform} from '@fastify/swagger';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import * as z from 'zod';
import {version} from '../../package.json';
import type {Access} from '../../server/src/http/access';
import {startTestServer} from '../../test/support/server';

const CALLERS: Record<Access, string> = {
  public: 'Needs no token.',
  token: 'For an active member of the organisation concerned.',
  signedIn: 'For anyone who is signed in.',
  member: 'For an active member, within their scope.',
  managerOrAdmin: 'For a manager or an admin, within their scope.',
  admin: 'For an admin, within their scope.',
  organisationAdmin: 'For an admin of the whole organisation.',
};

/** Bodies that are not JSON, and so have no schema on their route. */
const OTHER_BODIES: Record<
  string,
  {body?: z.ZodType; consumes?: string[]; answers?: string[]}
> = {
  '/media': {body: z.object({file: z.file()})},
  '/texts/incoming': {
    body: z.string(),
    consumes: ['text/plain'],
    answers: ['text/plain'],
  },
  '/media/:key': {answers: ['image/jpeg', 'image/png']},
  '/orgs/:orgId/submissions.csv': {answers: ['text/csv']},
  '/orgs/:orgId/submissions.xlsx': {answers: [domain.WORKBOOK_TYPE]},
};

function fileAnswer(types: string[]): object {
  return {
    content: Object.fromEntries(types.map(type => [type, {schema: z.file()}])),
  };
}

/** Names the records that routes share, so that each is described once: `unitSchema` becomes `Unit`. */
function nameSchemas(): z.core.$ZodRegistry<{id: string}> {
  const registry = z.registry<{id: string}>();
  for (const [name, schema] of Object.entries(domain)) {
    if (
      !(schema instanceof z.ZodObject) ||
      /(Query|Filters|Key)Schema$/.test(name)
    )
      continue;
    const id = name
      .replace(/^./, first => first.toUpperCase())
      .replace(/Schema$/, '');
    registry.add(schema, {id});
  }
  return registry;
}

/** The OpenAPI description of the routes that a real server registers. */
export async function describeApi(): Promise<object> {
  const schemaRegistry = nameSchemas();
  const toJsonSchema = createJsonSchemaTransform({schemaRegistry});

  const transform: SwaggerTransform = given => {
    const {access = 'signedIn'} = given.route.config ?? {};
    const {
      body = given.schema.body,
      answers,
      ...more
    } = OTHER_BODIES[given.url] ?? {};
    const schema = {
      ...given.schema,
      ...more,
      body,
      description: CALLERS[access],
      security: access === 'public' ? [] : [{accessToken: []}],
      response: {
        ...(given.schema.response as object),
        ...(answers && {200: fileAnswer(answers)}),
        default: domain.errorBodySchema,
      },
    };
    return toJsonSchema({...given, schema});
  };

  const server = await startTestServer({
    beforeRoutes: app =>
      app.register(swagger, {
        openapi: {
          openapi: '3.1.0',
          info: {title: 'Crewline', version},
          components: {
            securitySchemes: {
              accessToken: {
                type: 'http',
                scheme: 'bearer',
                bearerFormat: 'JWT',
              },
            },
          },
        },
        transform,
        transformObject: createJsonSchemaTransformObject({schemaRegistry}),
      }),
  });
  try {
    return server.app.swagger();
  } finally {
    await server.stop();
  }
}
