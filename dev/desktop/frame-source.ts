import type { RdpClient, RdpConnection, RdpConnectionOptions } from '@/services/rdp-client';

/** Wraps the real engine's client, so that a canvas can find a framebuffer's connection. */
export class FrameSourceRdpClient implements RdpClient {
  readonly connectionsByFramebufferId = new Map<number, RdpConnection>();

  constructor(private readonly client: RdpClient) {}

  createConnection(options: RdpConnectionOptions): RdpConnection {
    const connection = this.client.createConnection(options);
    const authenticate = connection.authenticate.bind(connection);
    connection.authenticate = async (credential, layout) => {
      const desktop = await authenticate(credential, layout);
      this.connectionsByFramebufferId.set(desktop.framebufferId, connection);
      return desktop;
    };
    return connection;
  }
}
