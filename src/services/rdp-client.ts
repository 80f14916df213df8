import type { SshConnection } from './ssh-client';

export const RDP_ERROR_CODES = [
  'nameNotResolved',
  'refused',
  'unreachable',
  'timeout',
  /** The jump host prohibits direct-tcpip channels. */
  'forwardingRefused',
  /** The jump host allows forwarding but could not connect to the target. */
  'forwardingFailed',
  /** The server does not offer Network Level Authentication. */
  'nlaUnsupported',
  /** `authenticate` met another certificate than `verify` returned. No credential was sent. */
  'certificateChanged',
  /** Wrong username, domain or password. The only error after which `authenticate` may repeat. */
  'credentialRejected',
  'accountLocked',
  'accountDisabled',
  'accountExpired',
  /** The password has expired or must be changed before the first sign-in. */
  'passwordExpired',
  /** The account may not sign in remotely, or not at this time. */
  'accessDenied',
  /** The server, usually a connection broker, redirected to another that has no pin. */
  'redirectRefused',
  /** Another connection took over the Windows session. */
  'sessionTakenOver',
  /** The user signed out or disconnected inside the remote desktop. */
  'signedOut',
  /** An administrator, or an idle or session time limit, ended the session. */
  'endedByServer',
  /** The peer is not an RDP server, or broke the protocol. */
  'protocolError',
  /** The peer, or the jump host that carries this connection, closed the transport. */
  'connectionLost',
  /** The link stopped answering. */
  'keepaliveTimeout',
  'cancelled',
] as const;

export type RdpErrorCode = (typeof RDP_ERROR_CODES)[number];

export class RdpError extends Error {
  constructor(
    readonly code: RdpErrorCode,
    detail: string = code,
  ) {
    super(detail);
    this.name = 'RdpError';
  }
}

export interface RdpCertificate {
  /** The distinguished name, such as `CN=WIN-SRV01`. */
  subject: string;
  issuer: string;
  /** ISO 8601. */
  validFrom: string;
  validTo: string;
  /** As `openssl x509 -fingerprint -sha256` prints it: upper-case hex pairs joined by colons. */
  fingerprintSha256: string;
}

export interface RdpCredential {
  /** Sent as given: the caller splits `DOMAIN\user`, and leaves `user@domain` whole. */
  username: string;
  domain: string | null;
  password: string;
}

/** Desktop pixels, from the top left. */
export interface DesktopPoint {
  x: number;
  y: number;
}

export interface DesktopSize {
  width: number;
  height: number;
}

export interface DesktopRectangle extends DesktopPoint, DesktopSize {}

/** The engine rounds each value into RDP's limits: 200..8192, an even width, and 100..500. */
export interface DesktopLayout extends DesktopSize {
  scalePercent: number;
}

export type RdpCursor =
  | { kind: 'default' }
  | { kind: 'hidden' }
  | ({
      kind: 'image';
      hotspot: DesktopPoint;
      /** RGBA rows from the top, not premultiplied. */
      pixels: Uint8Array;
    } & DesktopSize);

export interface FramePatch extends DesktopRectangle {
  /** Opaque RGBA rows from the top. */
  pixels: Uint8Array;
}

export interface DesktopFrame extends DesktopSize {
  /** What changed since the previous `readFrame`; everything, on the first and after a resize. */
  patches: FramePatch[];
}

export type MouseButton = 'left' | 'middle' | 'right';

/** A set 1 scancode. An extended key has the prefix 0xe0 in its high byte: Delete is 0xe053. */
export type Scancode = number;

export interface RdpListener {
  /** Called before `authenticate` resolves, and whenever the server changes the size. */
  onDesktopSize: (size: DesktopSize) => void;
  onCursor: (cursor: RdpCursor) => void;
  /** The server moved the pointer. Moves that this client made are not echoed. */
  onCursorPosition: (position: DesktopPoint) => void;
  /** Text was copied on the remote desktop. Lines end with LF. */
  onClipboardText: (text: string) => void;
  /** Text over 2 MiB of UTF-16 was copied on the remote desktop, and has been dropped. */
  onClipboardOverflow: () => void;
  /** Called once when a connection ends after `authenticate` resolved. Not called after `close`. */
  onClosed: (code: RdpErrorCode) => void;
}

export interface RdpConnectionOptions extends RdpListener {
  /** The deadline of each network step. */
  stepTimeoutMs: number;
  /** The time without an answer from the peer after which a direct link counts as dead. */
  keepaliveTimeoutMs: number;
}

export interface RdpConnectOptions {
  address: string;
  port: number;
  /** An authenticated connection that resolves `address` and carries this one, or null for TCP. */
  jumpConnection: SshConnection | null;
}

export interface RdpDesktop {
  /** Names the pixels for `RemoteDesktopView`. The last frame stays readable until `close`. */
  framebufferId: number;
}

/**
 * One Remote Desktop connection. The call order is `connect`, `verify`, `authenticate`, then input.
 * Promises reject with `RdpError`. Input before `authenticate` resolves, or after the end, is dropped.
 */
export interface RdpConnection {
  /** Fetches the certificate over a socket or tunnel of its own. Sends no username or credential. */
  connect(options: RdpConnectOptions): Promise<void>;
  verify(): Promise<RdpCertificate>;
  /**
   * Signs in with NLA and opens the desktop. Calling it accepts the certificate. It may come any
   * time after `verify`, and again after `credentialRejected`: each call opens a new socket or
   * tunnel, and requires the same certificate.
   */
  authenticate(credential: RdpCredential, layout: DesktopLayout): Promise<RdpDesktop>;

  sendKey(scancode: Scancode, isDown: boolean): void;
  /** Types `text` as Unicode. Enter, Tab and Backspace need `sendKey`. */
  sendText(text: string): void;
  /** Positions are rounded down and clamped to the desktop. */
  movePointer(position: DesktopPoint): void;
  sendButton(button: MouseButton, isDown: boolean, position: DesktopPoint): void;
  /** Scrolls at the pointer. A wheel notch is 120; positive values scroll right and down. */
  scroll(deltaX: number, deltaY: number): void;
  /** Offers `text` as the remote clipboard. It does not paste. */
  setClipboardText(text: string): void;

  /** Asks for a new layout. A server that can resize answers with `onDesktopSize`. */
  resize(layout: DesktopLayout): void;
  /** Tells the server to stop or resume sending the picture. */
  setHidden(isHidden: boolean): void;

  /**
   * Resolves with the changed pixels once there are any, so a slow reader skips frames. Resolves
   * with null once the connection has ended. One call may be pending at a time. For the development
   * canvas and tests: on a device, pixels go to the native view without passing through JavaScript.
   */
  readFrame(): Promise<DesktopFrame | null>;

  /** Valid at any step and idempotent. Pending promises reject with `cancelled`. */
  close(): void;
}

export interface RdpClient {
  createConnection(options: RdpConnectionOptions): RdpConnection;
}
