import { finished } from 'node:stream/promises';
import type { FastifyReply, FastifyRequest } from 'fastify';

function ignoreDroppedConnection() {}

/** Many clients, Android's among them, read no answer until they have sent their whole body. */
export async function discardUnreadBody({ raw: body }: FastifyRequest, reply: FastifyReply) {
  body.unpipe();
  body.resume();

  // This connection closes with its answer, and a client that is still sending would lose that.
  if (!reply.raw.shouldKeepAlive) {
    await finished(body).catch(ignoreDroppedConnection);
  }
}
