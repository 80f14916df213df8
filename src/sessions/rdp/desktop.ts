import type { RdpConnection } from '@/services/rdp-client';
import type { AppContext } from '@/state/app-context';
import { DesktopKeyboard } from './desktop-keyboard';
import { DesktopPointer } from './desktop-pointer';
import { DesktopScreen } from './desktop-screen';
import { createDesktopState } from './desktop-state';

/** One Remote Desktop session, across its connections. */
export class Desktop {
  readonly state = createDesktopState();
  readonly keyboard: DesktopKeyboard;
  readonly pointer: DesktopPointer;
  readonly screen: DesktopScreen;

  constructor(private readonly context: AppContext) {
    this.keyboard = new DesktopKeyboard(context, this.state);
    this.pointer = new DesktopPointer(context, this.state, () =>
      this.keyboard.releaseOnceModifiers(),
    );
    this.screen = new DesktopScreen(context, this.state);
  }

  attachConnection(connection: RdpConnection, framebufferId: number): void {
    const { store } = this.context;
    const { width, height } = store.get(this.state.viewportAtom).desktop;
    this.state.connection = connection;
    store.set(this.state.framebufferIdAtom, framebufferId);
    store.set(this.state.pointerPositionAtom, { x: width / 2, y: height / 2 });
    connection.setHidden(!this.state.isVisible);
    // The device may have rotated during the sign-in.
    this.screen.scheduleResize();
  }

  detachConnection(): void {
    this.releaseInput();
    this.screen.cancelResize();
    this.state.connection = null;
    this.context.store.set(this.state.cursorAtom, { kind: 'default' });
  }

  /** A desktop that is not visible takes no input, and its server stops sending the picture. */
  setVisible(isVisible: boolean): void {
    if (isVisible === this.state.isVisible) {
      return;
    }
    this.releaseInput();
    this.state.isVisible = isVisible;
    this.state.connection?.setHidden(!isVisible);
  }

  /** Releases every key and button, for when their own releases will not be reported. */
  releaseInput(): void {
    this.pointer.releaseAllButtons();
    this.keyboard.releaseAllKeys();
  }
}
