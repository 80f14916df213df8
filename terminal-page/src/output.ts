import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { Terminal } from '@xterm/xterm';
import { PRIVATE_MODES } from '../../src/domain/terminal-messages';
import { postToApp } from './bridge';

/** Writes the app's output to the terminal, and reports progress, modes and replies. */
export class Output {
  /** The `isStale` flag of each unparsed write. The first belongs to the write being parsed. */
  private readonly staleFlags: boolean[] = [];
  private isSgrMouse = false;
  private reportedModes = '';

  constructor(private readonly terminal: Terminal) {
    terminal.onData((data) => this.postReply(new TextEncoder().encode(data)));
    terminal.onBinary((data) =>
      this.postReply(Uint8Array.from(data, (byte) => byte.charCodeAt(0))),
    );
    this.trackSgrMouse('h', true);
    this.trackSgrMouse('l', false);
  }

  write(data: string, isStale: boolean): void {
    this.staleFlags.push(isStale);
    this.terminal.write(fromBase64(data), () => {
      this.staleFlags.shift();
      this.reportModes();
      postToApp({ type: 'outputParsed' });
    });
  }

  private postReply(bytes: Uint8Array): void {
    if (!this.staleFlags[0]) {
      postToApp({ type: 'reply', data: toBase64(bytes) });
    }
  }

  /** `Terminal.modes` does not include the mouse encoding. */
  private trackSgrMouse(final: string, isSet: boolean): void {
    this.terminal.parser.registerCsiHandler({ prefix: '?', final }, (params) => {
      if (params.includes(PRIVATE_MODES.sgrMouse)) {
        this.isSgrMouse = isSet;
      }
      return false;
    });
  }

  private reportModes(): void {
    const { modes, buffer } = this.terminal;
    const modeStates: [number, boolean][] = [
      [PRIVATE_MODES.applicationCursor, modes.applicationCursorKeysMode],
      [PRIVATE_MODES.applicationKeypad, modes.applicationKeypadMode],
      [PRIVATE_MODES.x10Mouse, modes.mouseTrackingMode === 'x10'],
      [PRIVATE_MODES.clickMouse, modes.mouseTrackingMode === 'vt200'],
      [PRIVATE_MODES.dragMouse, modes.mouseTrackingMode === 'drag'],
      [PRIVATE_MODES.motionMouse, modes.mouseTrackingMode === 'any'],
      [PRIVATE_MODES.focusReports, modes.sendFocusMode],
      [PRIVATE_MODES.sgrMouse, this.isSgrMouse],
      [PRIVATE_MODES.alternateScreen, buffer.active.type === 'alternate'],
      [PRIVATE_MODES.bracketedPaste, modes.bracketedPasteMode],
    ];
    const privateModes = modeStates.filter(([, isSet]) => isSet).map(([mode]) => mode);
    if (this.reportedModes !== privateModes.join()) {
      this.reportedModes = privateModes.join();
      postToApp({ type: 'modesChanged', privateModes });
    }
  }
}
