import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export interface IStaticServer {
  url: string;
  stopServer(): void;
}

/** Serves `directory` on a free loopback port. */
export async function startStaticServer(directory: string): Promise<IStaticServer> {
  const server = createServer(sirv(directory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopServer: () => server.close().closeAllConnections()
  };
}
