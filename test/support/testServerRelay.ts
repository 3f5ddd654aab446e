import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export interface Relay {
  port: number;
  /** The total in both directions since the relay started. */
  getByteCount(): number;
  /** Destroys every connection and refuses new ones. */
  stop(): Promise<void>;
  resume(): Promise<void>;
}

/** A loopback TCP proxy to `target`, for counting bytes and cutting connections. */
export async function startRelay(target: NetConnectOpts): Promise<Relay> {
  const sockets: Socket[] = [];
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.push(socket);
    pipeline(socket, connect(target).setNoDelay(), socket, () => undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    port,
    getByteCount: () => sockets.reduce((total, socket) => total + socket.bytesRead + socket.bytesWritten, 0),
    async stop() {
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
    async resume() {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
