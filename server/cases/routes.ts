import {
  changesQuerySchema,
  changesSchema,
  editAnswersSchema,
  editBatchSchema,
} from '@lagan/domain/cases/sync';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Backend } from '../Backend';
import { forbidCaching } from '../http/forbidCaching';
import { applyEdits } from './applyEdits';
import { listChanges } from './listChanges';

export const caseRoutes: FastifyPluginAsyncZod<Backend> = async (server, backend) => {
  server.addHook('onRequest', forbidCaching);

  server.post(
    '/cases/edits',
    {
      config: { access: 'verified' },
      schema: {
        summary: 'Apply a batch of edits to your cases',
        body: editBatchSchema,
        response: { 200: editAnswersSchema },
      },
    },
    request => applyEdits(backend, request.user.id, request.body),
  );

  server.get(
    '/cases/changes',
    {
      schema: {
        summary: 'List the changes to your cases since a cursor',
        querystring: changesQuerySchema,
        response: { 200: changesSchema },
      },
    },
    request => listChanges(backend, request.user.id, request.query),
  );
};
