import formbody from '@fastify/formbody';
import { newPasswordSchema } from '@lagan/domain/accounts';
import { errorStatuses } from '@lagan/domain/errors';
import type { FastifyError, FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Backend } from '../../Backend';
import { explainError } from '../../http/errors';
import { forbidCaching } from '../../http/forbidCaching';
import { DeadLink, linkPaths, requireLiveLink } from '../mailLinks';
import { resetPassword } from '../passwordReset';
import { verifyEmail } from '../verification';
import * as pages from './pages';

// A link that a mail app cut short is treated like any other dead link.
const querystring = z.object({ token: z.string().catch('') });
const body = z.object({ password: z.string() });

function show(reply: FastifyReply, page: string, status = 200) {
  return reply.code(status).type('text/html; charset=utf-8').send(page);
}

/** Mail scanners open links, so a GET changes nothing and the page's button spends the token. */
export const linkPageRoutes: FastifyPluginAsyncZod<Backend> = async (server, backend) => {
  server.register(formbody);
  server.addHook('onRequest', forbidCaching);

  server.setErrorHandler<FastifyError>(async (error, request, reply) => {
    const refusal = await explainError(backend, error, request);
    const page = refusal instanceof DeadLink ? pages.deadLink : pages.failure;
    return show(reply, page, errorStatuses[refusal.code]);
  });

  server.get(linkPaths.verify, { schema: { querystring } }, async (request, reply) => {
    await requireLiveLink(backend, request.query.token, 'verify');
    return show(reply, pages.verifyForm);
  });

  server.post(linkPaths.verify, { schema: { querystring } }, async (request, reply) => {
    await verifyEmail(backend, request.query.token);
    return show(reply, pages.verified);
  });

  server.get(linkPaths.reset, { schema: { querystring } }, async (request, reply) => {
    await requireLiveLink(backend, request.query.token, 'reset');
    return show(reply, pages.resetForm({ refused: false }));
  });

  server.post(linkPaths.reset, { schema: { querystring, body } }, async (request, reply) => {
    await requireLiveLink(backend, request.query.token, 'reset');
    const password = newPasswordSchema.safeParse(request.body.password);
    if (!password.success) {
      return show(reply, pages.resetForm({ refused: true }), 400);
    }
    await resetPassword(backend, request.query.token, password.data);
    return show(reply, pages.passwordChanged);
  });
};
