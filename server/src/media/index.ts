import {
  fullSizeSchema,
  idSchema,
  LIMITS,
  mediaKeySchema,
  mediaQuerySchema,
} from '@crewline/domain';
import multipart from '@fastify/multipart';
import * as z from 'zod';
import type {SignIn} from '../accounts/accessTokens';
import type {Api} from '../http/api';
import {findCaller} from '../http/authentication';
import {notFound} from '../http/errors';
import type {Services} from '../services';
import {checkMediaAccess} from './access';
import {addPart, readFullSize, stopAwaiting} from './fullSize';
import {prepareImage} from './prepareImage';
import {receiveFile, UPLOAD_LIMITS} from './receiveFile';
import {readBestCopy, readSmallCopy, storeImage} from './store';

const config = {access: 'token'} as const;
/** `receiveFile` takes the turn, once the file has come. */
const uploadConfig = {...config, line: 'none'} as const;
const params = z.object({key: z.string()});

function addRoutes(api: Api, services: Services): void {
  const {db, database, wholePool, trustedTime} = services;

  async function allowedKey(
    request: {params: {key: string}; signIn: SignIn},
    wish: 'read' | 'send',
  ): Promise<string> {
    const key = idSchema.safeParse(request.params.key).data;
    if (!key) throw notFound('image');
    await checkMediaAccess(services, request.signIn, key, wish);
    return key;
  }

  api.post(
    '/media',
    {
      config: uploadConfig,
      schema: {
        summary:
          'Upload a JPEG or PNG, or a small copy of one, as the multipart part "file"',
        consumes: ['multipart/form-data'],
        querystring: mediaQuerySchema,
        response: {201: mediaKeySchema},
      },
    },
    async (request, reply) => {
      const {signIn, query} = request;
      const {member} = await findCaller(services, signIn, query.orgId);
      const image = await prepareImage(await receiveFile(request), query.orgId);
      const key = await storeImage(wholePool.prepared, image, {
        ...query,
        uploaderId: member.id,
        createdAt: trustedTime.bounds().latest,
      });
      return reply.code(201).send({key});
    },
  );

  api.get(
    '/media/:key',
    {
      config,
      schema: {
        summary: 'Download the best copy of an image, or its small copy',
        params,
        querystring: z.object({size: z.literal('small').optional()}),
      },
    },
    async (request, reply) => {
      const key = await allowedKey(request, 'read');
      const read = request.query.size ? readSmallCopy : readBestCopy;
      const image = await read(database.prepared, key);
      if (!image) throw notFound('image');
      // It keeps the API's `no-store`: a cached copy would outlive the reader's access.
      return reply.type(image.contentType).send(image.bytes);
    },
  );

  api.get(
    '/media/:key/full',
    {
      config,
      schema: {
        summary: 'How much of a small copy’s full size has arrived',
        params,
        response: {200: fullSizeSchema},
      },
    },
    async request => readFullSize(db, await allowedKey(request, 'send')),
  );

  api.post(
    '/media/:key/full',
    {
      config: uploadConfig,
      schema: {
        summary:
          'Add the next bytes of a full size, as the multipart part "file"',
        consumes: ['multipart/form-data'],
        params,
        querystring: z.object({
          offset: z.coerce.number().int().min(0).max(LIMITS.photoBytes),
        }),
        response: {200: fullSizeSchema},
      },
    },
    async request => {
      const key = await allowedKey(request, 'send');
      const bytes = await receiveFile(request);
      const part = {start: request.query.offset, bytes};
      return addPart(db, key, part, trustedTime.bounds().latest);
    },
  );

  api.delete(
    '/media/:key/full',
    {
      config,
      schema: {summary: 'Say that a full size will not be sent', params},
    },
    async (request, reply) => {
      const key = await allowedKey(request, 'send');
      await db
        .transaction()
        .execute(transaction => stopAwaiting(transaction, [key]));
      return reply.code(204).send();
    },
  );
}

export async function registerMedia(
  api: Api,
  services: Services,
): Promise<void> {
  // A scope of its own keeps the multipart parser and its hooks off the JSON routes.
  await api.register(async (scope: Api) => {
    await scope.register(multipart, {
      limits: UPLOAD_LIMITS,
      throwFileSizeLimit: false,
    });
    addRoutes(scope, services);
  });
}
