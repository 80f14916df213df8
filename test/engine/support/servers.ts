import type { RdpServer, RdpServerOptions } from '../../../dev/servers/rdp-server';
import { ServerGroup } from '../../../dev/servers/server-group';
import type { ShadowServer } from '../../../dev/servers/shadow-server';
import type { SshServer, SshServerOptions } from '../../../dev/servers/ssh-server';
import type { TcpProxy, TcpProxyOptions } from '../../../dev/servers/tcp-proxy';

const servers = new ServerGroup();

afterEach(() => servers.stop());

/** Starts a server that stops after the current test. */
export function startSshServer(options?: SshServerOptions): Promise<SshServer> {
  return servers.startSshServer(options);
}

/** Starts a server that stops after the current test. */
export function startRdpServer(options?: RdpServerOptions): Promise<RdpServer> {
  return servers.startRdpServer(options);
}

/** Starts a server that stops after the current test. */
export function startShadowServer(): Promise<ShadowServer> {
  return servers.startShadowServer();
}

/** Starts a proxy that stops after the current test. */
export function startTcpProxy(options: TcpProxyOptions): Promise<TcpProxy> {
  return servers.startTcpProxy(options);
}

/** Calls `stop` after the current test, before the servers started earlier stop. */
export function stopAfterTest(stop: () => Promise<void> | void): void {
  servers.add({ stop });
}
