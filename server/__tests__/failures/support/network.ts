import { request, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { FakeHttp } from '../../../../dev/fake-api/fakeNetwork';
import type { ServerProcess } from '../../support/ServerProcess';

interface Network extends FakeHttp {
  /** While this is set, an upload sends half of its body and then waits. */
  stallsUploads: boolean;
}

/** Real HTTP between one phone and one server. */
export function createNetwork(server: ServerProcess): Network {
  const network: Network = {
    stallsUploads: false,

    async sendBytes({ method, path, headers, body, signal }) {
      const response = await new Promise<IncomingMessage>((resolve, reject) => {
        const options = { method, headers, signal, agent: false };
        const outgoing = request(server.url + path, options, resolve).on('error', reject);
        if (network.stallsUploads && Buffer.isBuffer(body)) {
          outgoing.write(body.subarray(0, body.length / 2));
        } else {
          outgoing.end(body);
        }
      });
      return { status: Number(response.statusCode), body: await buffer(response) };
    },

    async send(textRequest) {
      const { status, body } = await network.sendBytes(textRequest);
      return { status, body: body.toString() };
    },
  };
  return network;
}
