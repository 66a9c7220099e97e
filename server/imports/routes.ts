import multipart from '@fastify/multipart';
import {
  importListSchema,
  importOptionsSchema,
  importProblemListSchema,
  importSchema,
  type RegisterImport,
} from '@lagan/domain/imports';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Backend } from '../Backend';
import { discardUnreadBody } from '../http/discardUnreadBody';
import { noContent } from '../http/noContent';
import {
  addImport,
  beginReadingAgain,
  beginStep,
  discardImport,
  findImport,
  listImports,
  listProblems,
} from './imports';
import type { StoredImport } from './ImportStore';
import { wrongStage } from './stages';
import { createStepQueue } from './stepQueue';
import { importFormSchema, readRegisterUpload } from './uploads';

const config = { access: 'curator' } as const;
const params = importSchema.pick({ id: true });
const response = { 200: importSchema };
const listQuery = z.object({ cursor: importSchema.shape.id.optional() });
const problemsQuery = z.object({ cursor: z.coerce.number().pipe(z.int32().min(0)).default(0) });

const steps = [
  { path: 'run', stage: 'importing', summary: "Store an import's wrecks, the new ones as drafts" },
  { path: 'publish', stage: 'publishing', summary: "Publish an import's wrecks" },
  { path: 'unpublish', stage: 'unpublishing', summary: "Make an import's wrecks drafts again" },
] as const;

function shown(job: StoredImport): RegisterImport {
  return { ...job, createdAt: job.createdAt.toISOString() };
}

export const importRoutes: FastifyPluginAsyncZod<Backend> = async (server, backend) => {
  await server.register(multipart);
  const queueStep = createStepQueue(backend, server.background);

  server.post(
    '/imports',
    {
      config: {
        ...config,
        streamed: { consumes: ['multipart/form-data'], body: importFormSchema },
      },
      schema: {
        summary: 'Upload a register and start reading it',
        response: { 201: importSchema },
      },
      onSend: discardUnreadBody,
    },
    async (request, reply) => {
      const job = await addImport(backend, await readRegisterUpload(request), request.user.id);
      queueStep(job);
      return reply.code(201).send(shown(job));
    },
  );

  server.get(
    '/imports',
    {
      config,
      schema: {
        summary: 'List imports, newest first',
        querystring: listQuery,
        response: { 200: importListSchema },
      },
    },
    async ({ query }) => {
      const { items, nextCursor } = await listImports(backend, query.cursor ?? null);
      return { items: items.map(shown), nextCursor };
    },
  );

  server.get(
    '/imports/:id',
    { config, schema: { summary: "Read an import's stage and preview", params, response } },
    async request => shown(await findImport(backend, request.params.id)),
  );

  server.put(
    '/imports/:id',
    {
      config,
      schema: {
        summary: "Read an import's file again with other options",
        params,
        body: importOptionsSchema,
        response,
      },
    },
    async request => {
      const found = await findImport(backend, request.params.id);
      const job = await beginReadingAgain(backend, found, request.body);
      queueStep(job);
      return shown(job);
    },
  );

  server.get(
    '/imports/:id/problems',
    {
      config,
      schema: {
        summary: 'List the cells that an import leaves out',
        params,
        querystring: problemsQuery,
        response: { 200: importProblemListSchema },
      },
    },
    request => listProblems(backend, request.params.id, request.query.cursor),
  );

  for (const { path, stage, summary } of steps) {
    server.post(
      `/imports/:id/${path}`,
      { config, schema: { summary, params, response } },
      async request => {
        const job = await beginStep(backend, await findImport(backend, request.params.id), stage);
        queueStep(job);
        return shown(job);
      },
    );
  }

  server.delete(
    '/imports/:id',
    {
      config,
      schema: { summary: 'Discard an import that has not run', params, response: noContent },
    },
    async (request, reply) => {
      if (!(await discardImport(backend, await findImport(backend, request.params.id)))) {
        throw wrongStage();
      }
      return reply.code(204).send();
    },
  );
};
