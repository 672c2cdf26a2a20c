import {idSchema, mediaKeySchema} from '@crewline/domain';
import multipart from '@fastify/multipart';
import * as z from 'zod';
import {orgParams, type Api} from '../http/api';
import {findCaller} from '../http/authentication';
import {notFound} from '../http/errors';
import type {Services} from '../services';
import {checkMediaAccess} from './access';
import {prepareImage} from './prepareImage';
import {receiveFile, UPLOAD_LIMITS} from './receiveFile';
import {createDatabaseMediaStore} from './store';

function addRoutes(api: Api, services: Services): void {
  const store = createDatabaseMediaStore(services.database.prepared);

  api.post(
    '/media',
    {
      config: {access: 'token'},
      schema: {
        summary: 'Upload a JPEG or PNG as the multipart part "file"',
        consumes: ['multipart/form-data'],
        querystring: orgParams,
        response: {201: mediaKeySchema},
      },
    },
    async (request, reply) => {
      const {orgId} = request.query;
      const {member} = await findCaller(services, request.signIn, orgId);
      const image = await prepareImage(await receiveFile(request));
      const key = await store.put(image, {
        orgId,
        uploaderId: member.id,
        createdAt: services.trustedTime.bounds().latest,
      });
      return reply.code(201).send({key});
    },
  );

  api.get(
    '/media/:key',
    {
      config: {access: 'token'},
      schema: {
        summary: 'Download a photo or signature',
        params: z.object({key: z.string()}),
      },
    },
    async (request, reply) => {
      const key = idSchema.safeParse(request.params.key).data;
      if (!key) throw notFound('image');
      await checkMediaAccess(services, request.signIn, key);
      const image = await store.get(key);
      if (!image) throw notFound('image');
      // It keeps the API's `no-store`: a cached copy would outlive the reader's access.
      return reply.type(image.contentType).send(image.bytes);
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
