import { uuidSchema } from '@lagan/domain/cases/items';
import { plainFileName } from '@lagan/domain/folding';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Backend } from '../Backend';
import { forbidCaching } from '../http/forbidCaching';
import { gatherCase } from './gatherCase';
import { zipCase } from './zipCase';

const ZIP_TYPE = 'application/zip';
const zipResponse = { description: 'The export', content: { [ZIP_TYPE]: { schema: z.file() } } };

export const exportRoutes: FastifyPluginAsyncZod<Backend> = async (server, backend) => {
  server.get(
    '/cases/:id/export',
    {
      config: { streamed: { response: { 200: zipResponse } } },
      schema: {
        summary: 'Download one of your cases as a ZIP',
        params: z.object({ id: uuidSchema }),
      },
      onRequest: forbidCaching,
      compress: false,
      // Fastify would answer HEAD by reading all the evidence and throwing it away.
      exposeHeadRoute: false,
    },
    async ({ params, user }, reply) => {
      const exported = await gatherCase(backend, user.id, params.id);
      const { sizeBytes, content } = await zipCase(backend.files, exported);
      const fileName = `${plainFileName(exported.title, 'case')}.zip`;
      return reply
        .type(ZIP_TYPE)
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .header('content-length', sizeBytes)
        .send(content);
    },
  );
};
