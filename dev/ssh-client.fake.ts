import type { SshAuthMethod, SshClient, SshConnectionOptions } from '@/services/ssh-client';
import { FakeFileTree } from './file-tree.fake';
import { addSampleServerFiles } from './sample-files';
import { FakeSshConnection } from './ssh-connection.fake';
import { DEFAULT_SERVER_CONFIG, type FakeServerConfig } from './ssh-server.fake';

export interface FakeAuthAttempt {
  address: string;
  username: string;
  /** `none` is the request that lists the methods. */
  method: SshAuthMethod | 'none';
}

/** A network on which every address is an SSH server with an echo shell and a file tree. */
export class FakeSshClient implements SshClient {
  /** Every connection created so far, closed ones included. */
  readonly connections: FakeSshConnection[] = [];
  /** What the servers would have logged. */
  readonly authAttempts: FakeAuthAttempt[] = [];
  /** The lines that have been added to each address's authorized_keys. */
  readonly authorizedKeysByAddress = new Map<string, string[]>();
  sharedConfig = DEFAULT_SERVER_CONFIG;
  private readonly configByAddress = new Map<string, Partial<FakeServerConfig>>();
  private readonly treeByAddress = new Map<string, FakeFileTree>();

  /** `localTree` is the device's end of every transfer. */
  constructor(readonly localTree = new FakeFileTree('local')) {}

  getFileTree(address: string): FakeFileTree {
    let tree = this.treeByAddress.get(address);
    if (!tree) {
      tree = new FakeFileTree('remote');
      addSampleServerFiles(tree);
      this.treeByAddress.set(address, tree);
    }
    return tree;
  }

  createConnection(options: SshConnectionOptions): FakeSshConnection {
    const connection = new FakeSshConnection(this, options);
    this.connections.push(connection);
    return connection;
  }

  getServerConfig(address: string): FakeServerConfig {
    return { ...this.sharedConfig, ...this.configByAddress.get(address) };
  }

  configureServer(address: string, changes: Partial<FakeServerConfig>): void {
    this.configByAddress.set(address, { ...this.configByAddress.get(address), ...changes });
  }

  /** Fields set with `configureServer` take precedence. */
  configureAllServers(changes: Partial<FakeServerConfig>): void {
    this.sharedConfig = { ...this.sharedConfig, ...changes };
  }

  getOpenConnections(): FakeSshConnection[] {
    return this.connections.filter((connection) => connection.isOpen());
  }

  /** Ends the connections to `address`, and those that they carry. */
  killServer(address: string): void {
    for (const connection of this.getOpenConnections()) {
      if (connection.address === address) {
        connection.drop('connectionLost');
      }
    }
  }

  /** Ends every connection as a dead link does. */
  dropNetwork(): void {
    for (const connection of this.getOpenConnections()) {
      if (connection.jumpConnection === null) {
        connection.drop('keepaliveTimeout');
      }
    }
  }
}
