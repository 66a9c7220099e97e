import multipart from '@fastify/multipart';
import { mediaFileSchema, mediaIdSchema, mediaSizeSchema } from '@lagan/domain/media';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Backend } from '../Backend';
import { discardUnreadBody } from '../http/discardUnreadBody';
import { openMedia } from './downloads';
import { addEvidenceUpload } from './evidenceUploads';
import { readUpload, uploadFormSchema } from './readUpload';
import { toMediaFile } from './recordMedia';
import { addRecordUpload } from './recordUploads';

const mediaParams = z.object({ id: mediaIdSchema });
const mediaQuery = z.object({ size: mediaSizeSchema.default('full') });
const fileResponse = { description: 'The file', content: { '*/*': { schema: z.file() } } };

export const mediaRoutes: FastifyPluginAsyncZod<Backend> = async (server, backend) => {
  await server.register(multipart);

  server.post(
    '/media',
    {
      config: {
        access: 'verified',
        streamed: { consumes: ['multipart/form-data'], body: uploadFormSchema },
      },
      schema: {
        summary: 'Upload a file for a record or for evidence',
        response: { 201: mediaFileSchema },
      },
      onSend: discardUnreadBody,
    },
    async (request, reply) => {
      const upload = await readUpload(request);
      const media =
        'evidenceId' in upload
          ? await addEvidenceUpload(backend, upload, request.user)
          : await addRecordUpload(backend, upload, request.user);
      return reply.code(201).send(toMediaFile(media));
    },
  );

  server.get(
    '/media/:id',
    {
      config: { streamed: { response: { 200: fileResponse } } },
      schema: { summary: 'Download a file', params: mediaParams, querystring: mediaQuery },
      compress: false,
    },
    async ({ params, query, user }, reply) => {
      const { mime, sizeBytes, content } = await openMedia(backend, params.id, query.size, user);
      // A cache must ask again each time, because the record may have been unpublished.
      reply.header('cache-control', 'private, no-cache');
      return reply.type(mime).header('content-length', sizeBytes).send(content);
    },
  );
};
