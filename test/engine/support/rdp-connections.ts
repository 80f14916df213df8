import type {
  DesktopFrame,
  DesktopLayout,
  DesktopPoint,
  DesktopSize,
  RdpConnection,
  RdpConnectionOptions,
  RdpCursor,
  RdpErrorCode,
} from '@/services/rdp-client';
import type { SshConnection } from '@/services/ssh-client';

import { loadEngine } from '../../../dev/engine-host/load-engine';
import type { Endpoint } from '../../../dev/servers/ports';
import type { RdpServer, RdpServerOptions } from '../../../dev/servers/rdp-server';
import { TEST_LOGIN } from '../../../dev/servers/test-logins';
import { waitUntil } from '../../../dev/servers/wait-until';
import { createRdpClient } from '../../../modules/remote-engine/src/rdp-client';
import { startRdpServer, stopAfterTest } from './servers';

export const LAYOUT: DesktopLayout = { width: 640, height: 480, scalePercent: 100 };
export const CREDENTIAL = { ...TEST_LOGIN, domain: null };

const BYTES_PER_PIXEL = 4;

const rdpClient = createRdpClient(loadEngine());

type Timeouts = Partial<Pick<RdpConnectionOptions, 'stepTimeoutMs' | 'keepaliveTimeoutMs'>>;

/** A connection that closes after the current test, with its events and a copy of its pixels. */
export class TestDesktop {
  readonly connection: RdpConnection;
  readonly sizes: DesktopSize[] = [];
  readonly cursors: RdpCursor[] = [];
  readonly cursorPositions: DesktopPoint[] = [];
  readonly clipboardTexts: string[] = [];
  clipboardOverflowCount = 0;
  readonly closeCodes: RdpErrorCode[] = [];
  private pixels = Buffer.alloc(0);
  private width = 0;

  constructor(timeouts: Timeouts = {}) {
    this.connection = rdpClient.createConnection({
      stepTimeoutMs: 30_000,
      keepaliveTimeoutMs: 30_000,
      ...timeouts,
      onDesktopSize: (size) => this.sizes.push(size),
      onCursor: (cursor) => this.cursors.push(cursor),
      onCursorPosition: (position) => this.cursorPositions.push(position),
      onClipboardText: (text) => this.clipboardTexts.push(text),
      onClipboardOverflow: () => (this.clipboardOverflowCount += 1),
      onClosed: (code) => this.closeCodes.push(code),
    });
    stopAfterTest(() => this.connection.close());
  }

  connect({ address, port }: Endpoint, jumpConnection: SshConnection | null = null): Promise<void> {
    return this.connection.connect({ address, port, jumpConnection });
  }

  async signIn(endpoint: Endpoint, jumpConnection: SshConnection | null = null): Promise<void> {
    await this.connect(endpoint, jumpConnection);
    await this.connection.authenticate(CREDENTIAL, LAYOUT);
  }

  /** Reads one frame and applies it to the copy. */
  async readFrame(): Promise<DesktopFrame> {
    const frame = await this.connection.readFrame();
    if (frame === null) {
      throw new Error(`The connection ended with [${this.closeCodes.join()}] before a frame`);
    }
    const byteCount = frame.width * frame.height * BYTES_PER_PIXEL;
    if (frame.width !== this.width || byteCount !== this.pixels.length) {
      this.width = frame.width;
      this.pixels = Buffer.alloc(byteCount);
    }
    for (const { x, y, width, height, pixels } of frame.patches) {
      const bytesPerRow = width * BYTES_PER_PIXEL;
      for (let row = 0; row < height; row += 1) {
        const rowBytes = pixels.subarray(row * bytesPerRow, (row + 1) * bytesPerRow);
        this.pixels.set(rowBytes, this.getOffset(x, y + row));
      }
    }
    return frame;
  }

  /** Returns `rrggbbaa`. */
  getColor(x: number, y: number): string {
    const offset = this.getOffset(x, y);
    return this.pixels.toString('hex', offset, offset + BYTES_PER_PIXEL);
  }

  async readUntil(condition: () => boolean): Promise<void> {
    while (!condition()) {
      await this.readFrame();
    }
  }

  /** The fixture draws its white quadrant, and that quadrant's last pixel, last. */
  async waitForPicture({ width, height }: DesktopSize = LAYOUT): Promise<void> {
    await waitUntil(() => this.sizes.at(-1)?.width === width);
    await this.readUntil(
      () =>
        this.width === width &&
        this.getColor(width - 1, height - 1) === 'ffffffff' &&
        this.getColor(0, 0) === 'ff0000ff',
    );
  }

  async waitForClose(): Promise<RdpErrorCode[]> {
    await waitUntil(() => this.closeCodes.length > 0);
    return this.closeCodes;
  }

  private getOffset(x: number, y: number): number {
    return (y * this.width + x) * BYTES_PER_PIXEL;
  }
}

/** Starts a server and returns a desktop that shows its picture. */
export async function openDesktop(
  options?: RdpServerOptions,
): Promise<{ server: RdpServer; desktop: TestDesktop; connection: RdpConnection }> {
  const server = await startRdpServer(options);
  const desktop = new TestDesktop();
  await desktop.signIn(server);
  await desktop.waitForPicture();
  return { server, desktop, connection: desktop.connection };
}
