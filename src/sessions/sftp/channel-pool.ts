import type { SftpChannel } from '@/services/sftp-channel';
import type { SshConnection } from '@/services/ssh-client';

/**
 * A channel handles one request at a time, so small files need several. sshd allows ten per
 * connection by default, which leaves four for the panes of a terminal tab.
 */
const MAX_CHANNEL_COUNT = 6;

interface PoolListener {
  /** Another channel can be acquired. */
  onChannelOpened: () => void;
  /** The server has closed the last channel. */
  onEmpty: () => void;
}

/** The SFTP channels of one session. Each carries at most one transfer. */
export class ChannelPool {
  private readonly channels = new Set<SftpChannel>();
  private readonly busyChannels = new Set<SftpChannel>();
  private channelLimit = MAX_CHANNEL_COUNT;
  private isOpening = false;
  private isClosed = false;

  private constructor(
    private readonly connection: SshConnection,
    private readonly listener: PoolListener,
  ) {}

  /** Resolves with a pool of one channel. */
  static async open(connection: SshConnection, listener: PoolListener): Promise<ChannelPool> {
    const pool = new ChannelPool(connection, listener);
    await pool.addChannel();
    return pool;
  }

  /** The channel that the panes use. It stays open, and may carry a transfer as well. */
  getPrimaryChannel(): SftpChannel | undefined {
    return this.channels.values().next().value;
  }

  /** Returns an idle channel. If there is none, starts opening one where the limit allows. */
  acquireChannel(): SftpChannel | undefined {
    const channel = this.getIdleChannels().at(-1);
    if (channel) {
      this.busyChannels.add(channel);
    } else if (!this.isOpening && !this.isClosed && this.channels.size < this.channelLimit) {
      void this.grow();
    }
    return channel;
  }

  releaseChannel(channel: SftpChannel): void {
    this.busyChannels.delete(channel);
    this.closeIdleChannels(this.channelLimit);
  }

  /** Returns idle channels to the server. The next batch of transfers tests its limit again. */
  shrink(): void {
    this.closeIdleChannels(1);
    this.channelLimit = MAX_CHANNEL_COUNT;
  }

  close(): void {
    this.isClosed = true;
    this.channels.forEach((channel) => channel.close());
    this.channels.clear();
  }

  private async grow(): Promise<void> {
    this.isOpening = true;
    try {
      await this.addChannel();
    } catch {
      // The server's limit is reached. One channel goes back, so that a terminal can open.
      this.channelLimit = Math.max(this.channels.size - 1, 1);
      this.closeIdleChannels(this.channelLimit);
      return;
    } finally {
      this.isOpening = false;
    }
    this.listener.onChannelOpened();
  }

  private async addChannel(): Promise<void> {
    const channel = await this.connection.openSftp(() => {
      if (this.channels.delete(channel) && this.channels.size === 0) {
        this.listener.onEmpty();
      }
    });
    if (this.isClosed) {
      channel.close();
    } else {
      this.channels.add(channel);
    }
  }

  private getIdleChannels(): SftpChannel[] {
    return [...this.channels].filter((channel) => !this.busyChannels.has(channel));
  }

  private closeIdleChannels(remainingCount: number): void {
    for (const channel of this.getIdleChannels()) {
      if (this.channels.size > remainingCount && channel !== this.getPrimaryChannel()) {
        this.channels.delete(channel);
        channel.close();
      }
    }
  }
}
