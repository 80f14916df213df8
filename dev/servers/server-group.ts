import { type RdpServer, type RdpServerOptions, startRdpServer } from './rdp-server';
import { type ShadowServer, startShadowServer } from './shadow-server';
import { type SshServer, type SshServerOptions, startSshServer } from './ssh-server';
import { startTcpProxy, type TcpProxy, type TcpProxyOptions } from './tcp-proxy';

interface Stoppable {
  stop(): Promise<void> | void;
}

/** Servers that stop together, at the end of a test, a benchmark or `npm run dev:live`. */
export class ServerGroup {
  private readonly members: Stoppable[] = [];

  add<Member extends Stoppable>(member: Member): Member {
    this.members.push(member);
    return member;
  }

  async startSshServer(options?: SshServerOptions): Promise<SshServer> {
    return this.add(await startSshServer(options));
  }

  async startRdpServer(options?: RdpServerOptions): Promise<RdpServer> {
    return this.add(await startRdpServer(options));
  }

  async startShadowServer(): Promise<ShadowServer> {
    return this.add(await startShadowServer());
  }

  async startTcpProxy(options: TcpProxyOptions): Promise<TcpProxy> {
    return this.add(await startTcpProxy(options));
  }

  /** Stops the members in reverse order. One that fails does not keep the others running. */
  async stop(): Promise<void> {
    const errors: unknown[] = [];
    for (const member of this.members.splice(0).reverse()) {
      try {
        await member.stop();
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) {
      throw new AggregateError(errors, `Failed to stop: ${errors.map(String).join('; ')}`);
    }
  }
}
