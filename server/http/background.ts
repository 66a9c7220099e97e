import type { FastifyInstance } from 'fastify';

/** Work that an answer does not wait for. A failure is logged. */
export interface Background {
  run(work: () => Promise<void>): void;
  finished(): Promise<void>;
}

declare module 'fastify' {
  interface FastifyInstance {
    background: Background;
  }
}

export function addBackground(server: FastifyInstance) {
  const running = new Set<Promise<void>>();
  const background: Background = {
    run(work) {
      const task = work()
        .catch(error => server.log.error(error, 'Background work failed'))
        .finally(() => running.delete(task));
      running.add(task);
    },
    async finished() {
      await Promise.all(running);
    },
  };
  server.decorate('background', background);
  server.addHook('onClose', () => background.finished());
}
