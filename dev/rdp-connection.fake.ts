import {
  RdpError,
  type DesktopLayout,
  type DesktopPoint,
  type MouseButton,
  type RdpCertificate,
  type RdpConnection,
  type RdpConnectionOptions,
  type RdpConnectOptions,
  type RdpCredential,
  type RdpDesktop,
  type RdpErrorCode,
  type Scancode,
} from '@/services/rdp-client';
import { SimulatedDesktop } from './desktop/simulated-desktop';
import { getFakeCertificate, type FakeRdpServerConfig } from './rdp-server.fake';
import { FakeSshConnection } from './ssh-connection.fake';
import { REJECTED_PASSWORD } from './ssh-server.fake';

export type FakeRdpInput =
  | { type: 'key'; scancode: Scancode; isDown: boolean }
  | { type: 'text' | 'clipboard'; text: string }
  | ({ type: 'button'; button: MouseButton; isDown: boolean } & DesktopPoint)
  | { type: 'scroll'; deltaX: number; deltaY: number }
  | ({ type: 'resize' } & DesktopLayout);

export class FakeRdpConnection implements RdpConnection {
  /** What the server received, except pointer moves. */
  readonly inputs: FakeRdpInput[] = [];
  readonly signIns: { credential: RdpCredential; layout: DesktopLayout }[] = [];
  target: RdpConnectOptions | null = null;
  /** Null until `authenticate` resolves. It keeps its last picture after the end. */
  desktop: SimulatedDesktop | null = null;
  isHidden = false;
  isEnded = false;
  private certificate: RdpCertificate | null = null;
  private cancelWait: (() => void) | null = null;

  constructor(
    private readonly framebufferId: number,
    private readonly getConfig: () => FakeRdpServerConfig,
    private readonly options: RdpConnectionOptions,
  ) {}

  async connect(target: RdpConnectOptions): Promise<void> {
    this.target = target;
    const { address, port, jumpConnection } = target;
    const { fault, certificateVersion } = this.getConfig();
    if (jumpConnection instanceof FakeSshConnection && !jumpConnection.allowsForwarding()) {
      throw new RdpError('forwardingRefused');
    }
    if (fault === 'timeout') {
      await this.waitForTimeout();
    }
    this.assertNotEnded();
    if (fault) {
      throw new RdpError(jumpConnection && fault === 'refused' ? 'forwardingFailed' : fault);
    }
    this.certificate = getFakeCertificate(address, port, certificateVersion);
  }

  async verify(): Promise<RdpCertificate> {
    this.assertNotEnded();
    if (!this.certificate) {
      throw new RdpError('protocolError', 'verify requires a completed connect');
    }
    return this.certificate;
  }

  async authenticate(credential: RdpCredential, layout: DesktopLayout): Promise<RdpDesktop> {
    this.assertNotEnded();
    this.signIns.push({ credential, layout });
    const { signInFault } = this.getConfig();
    if (signInFault || credential.password === REJECTED_PASSWORD) {
      throw new RdpError(signInFault ?? 'credentialRejected');
    }
    this.desktop = new SimulatedDesktop(credential.username, layout, {
      ...this.options,
      onClosed: (code) => this.drop(code),
    });
    return { framebufferId: this.framebufferId };
  }

  sendKey(scancode: Scancode, isDown: boolean): void {
    this.recordInput({ type: 'key', scancode, isDown })?.handleKey(scancode, isDown);
  }

  sendText(text: string): void {
    this.recordInput({ type: 'text', text })?.insertText(text);
  }

  movePointer(position: DesktopPoint): void {
    this.getOpenDesktop()?.movePointer(position);
  }

  sendButton(button: MouseButton, isDown: boolean, { x, y }: DesktopPoint): void {
    const position = { x: Math.floor(x), y: Math.floor(y) };
    const desktop = this.recordInput({ type: 'button', button, isDown, ...position });
    desktop?.movePointer(position);
    desktop?.handleButton(button, isDown);
  }

  scroll(deltaX: number, deltaY: number): void {
    this.recordInput({ type: 'scroll', deltaX, deltaY })?.scroll(deltaY);
  }

  setClipboardText(text: string): void {
    this.recordInput({ type: 'clipboard', text })?.setClipboardText(text);
  }

  resize(layout: DesktopLayout): void {
    const desktop = this.recordInput({ type: 'resize', ...layout });
    if (this.getConfig().canResize) {
      desktop?.resize(layout);
    }
  }

  setHidden(isHidden: boolean): void {
    this.isHidden = isHidden;
  }

  /** The simulated desktop has no pixels: `SimulatedDesktopPicture` draws it with views. */
  readFrame(): Promise<never> {
    return Promise.reject(new Error('FakeRdpConnection has no framebuffer to read'));
  }

  close(): void {
    this.isEnded = true;
    this.cancelWait?.();
  }

  /** Ends an open desktop from the remote side. */
  drop(code: RdpErrorCode): void {
    if (this.getOpenDesktop()) {
      this.isEnded = true;
      this.options.onClosed(code);
    }
  }

  /** Reports remote text that exceeds the engine's size limit. */
  simulateClipboardOverflow(): void {
    this.options.onClipboardOverflow();
  }

  private getOpenDesktop(): SimulatedDesktop | null {
    return this.isEnded ? null : this.desktop;
  }

  /** Returns the desktop that handles `input`, or null when it is dropped. */
  private recordInput(input: FakeRdpInput): SimulatedDesktop | null {
    const desktop = this.getOpenDesktop();
    if (desktop) {
      this.inputs.push(input);
    }
    return desktop;
  }

  private waitForTimeout(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, this.options.stepTimeoutMs);
      this.cancelWait = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  private assertNotEnded(): void {
    if (this.isEnded) {
      throw new RdpError('cancelled');
    }
  }
}
