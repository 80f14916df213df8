import type { RdpClient, RdpConnectionOptions, RdpErrorCode } from '@/services/rdp-client';
import { FakeRdpConnection } from './rdp-connection.fake';
import { DEFAULT_RDP_SERVER_CONFIG, type FakeRdpServerConfig } from './rdp-server.fake';

/** A network on which every address is a Remote Desktop server. */
export class FakeRdpClient implements RdpClient {
  /** Every connection created so far. A connection's index is its `framebufferId`. */
  readonly connections: FakeRdpConnection[] = [];
  config = DEFAULT_RDP_SERVER_CONFIG;

  createConnection(options: RdpConnectionOptions): FakeRdpConnection {
    const connection = new FakeRdpConnection(this.connections.length, () => this.config, options);
    this.connections.push(connection);
    return connection;
  }

  configureServers(changes: Partial<FakeRdpServerConfig>): void {
    this.config = { ...this.config, ...changes };
  }

  /** Ends every open desktop from the remote side. */
  dropConnections(code: RdpErrorCode = 'keepaliveTimeout'): void {
    this.connections.forEach((connection) => connection.drop(code));
  }
}
