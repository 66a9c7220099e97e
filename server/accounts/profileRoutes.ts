import {
  accountDeletionSchema,
  passwordChangeSchema,
  profileSchema,
  userSchema,
} from '@lagan/domain/accounts';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Backend } from '../Backend';
import { bearerToken } from '../http/access';
import { forbidCaching } from '../http/forbidCaching';
import { noContent } from '../http/noContent';
import { Refusal } from '../http/Refusal';
import { networkOf } from '../throttle/networkOf';
import { guessPassword } from './guessPassword';
import { changePassword, deleteAccount } from './profile';

const wrongPassword = 'That is not your current password.';

export const profileRoutes: FastifyPluginAsyncZod<Backend> = async (server, backend) => {
  server.addHook('onRequest', forbidCaching);

  async function confirmPassword({ user, ip }: FastifyRequest, field: string, password: string) {
    const account = await guessPassword(backend, { email: user.email, password }, networkOf(ip));
    if (!account) {
      // A 401 would sign the user out over a slip of the thumb.
      throw new Refusal('invalid', wrongPassword, { [field]: wrongPassword });
    }
    return account;
  }

  server.get(
    '/me',
    { schema: { summary: 'Read your account', response: { 200: userSchema } } },
    async request => request.user,
  );

  server.patch(
    '/me',
    {
      schema: {
        summary: 'Change your display name',
        body: profileSchema,
        response: { 200: userSchema },
      },
    },
    async ({ user, body: { displayName } }) => {
      await backend.accounts.setDisplayName(user.id, displayName);
      return { ...user, displayName };
    },
  );

  server.post(
    '/me/password',
    {
      schema: {
        summary: 'Change your password and end your other sessions',
        body: passwordChangeSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      const { currentPassword, newPassword } = request.body;
      const account = await confirmPassword(request, 'currentPassword', currentPassword);
      await changePassword(backend, account, newPassword, bearerToken(request));
      return reply.code(204).send();
    },
  );

  server.delete(
    '/me',
    {
      schema: {
        summary: 'Delete your account, with its cases and evidence',
        body: accountDeletionSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      const account = await confirmPassword(request, 'password', request.body.password);
      await deleteAccount(backend, account);
      return reply.code(204).send();
    },
  );
};
