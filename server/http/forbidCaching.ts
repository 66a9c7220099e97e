import type { FastifyReply, FastifyRequest } from 'fastify';

export async function forbidCaching(_request: FastifyRequest, reply: FastifyReply) {
  reply.header('cache-control', 'no-store');
}
