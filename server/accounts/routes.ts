import {
  forgotPasswordSchema,
  resetPasswordSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
  verifySchema,
} from '@lagan/domain/accounts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Backend } from '../Backend';
import { bearerToken } from '../http/access';
import { forbidCaching } from '../http/forbidCaching';
import { noContent } from '../http/noContent';
import { networkOf } from '../throttle/networkOf';
import { resetPassword, sendResetLink } from './passwordReset';
import { endSession } from './sessions';
import { signIn } from './signIn';
import { signUp } from './signUp';
import { resendVerification, startVerification, verifyEmail } from './verification';

const forGuests = { access: 'guest' } as const;

export const accountRoutes: FastifyPluginAsyncZod<Backend> = async (server, backend) => {
  server.addHook('onRequest', forbidCaching);

  server.post(
    '/auth/sign-up',
    {
      config: forGuests,
      schema: {
        summary: 'Create an account and mail its verification link',
        body: signUpSchema,
        response: { 201: sessionSchema },
      },
    },
    async (request, reply) => {
      const session = await signUp(backend, request.body, networkOf(request.ip));
      await startVerification(backend, session.user, server.background);
      return reply.code(201).send(session);
    },
  );

  server.post(
    '/auth/sign-in',
    {
      config: forGuests,
      schema: { summary: 'Start a session', body: signInSchema, response: { 200: sessionSchema } },
    },
    request => signIn(backend, request.body, networkOf(request.ip)),
  );

  server.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', response: noContent } },
    async (request, reply) => {
      await endSession(backend, bearerToken(request));
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/verify',
    {
      config: forGuests,
      schema: {
        summary: 'Verify an email with the token from its link',
        body: verifySchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      await verifyEmail(backend, request.body.token);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/resend-verification',
    { schema: { summary: 'Mail another verification link', response: noContent } },
    async (request, reply) => {
      await resendVerification(backend, request.user);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/forgot-password',
    {
      config: forGuests,
      schema: {
        summary: 'Mail a reset link, if the email has an account',
        body: forgotPasswordSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      // Even the look-up is not waited for, so the delay says nothing about the account.
      server.background.run(() => sendResetLink(backend, request.body.email));
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/reset-password',
    {
      config: forGuests,
      schema: {
        summary: 'Set a password with a reset token, and end every session',
        body: resetPasswordSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      await resetPassword(backend, request.body.token, request.body.password);
      return reply.code(204).send();
    },
  );
};
