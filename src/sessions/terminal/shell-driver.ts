import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { ShellChannel, ShellEnd, ShellListener } from '@/services/ssh-client';
import type { CloseReason } from '@/sessions/connection/session';
import type { SessionAttempt } from '@/sessions/connection/session-driver';
import { scheduleStartupCommand, type StartupScheduler } from './startup-scheduler';
import type { Terminal } from './terminal-state';

/** Undoes what the previous shell's programs set, and keeps the scrollback. */
const RESET_SEQUENCE = [
  // CAN aborts an escape sequence that the disconnect cut short.
  '\x18',
  // Leaves the alternate screen. Entering it first keeps the cursor still on the normal screen.
  '\x1b[?1049h\x1b[?1049l',
  // Soft reset: attributes, margins, character sets, cursor keys, bracketed paste, focus reports.
  '\x1b[!p',
  // Mouse tracking, mouse encoding, new line mode and cursor shape.
  '\x1b[?1000l\x1b[?1006l\x1b[20l\x1b[0 q',
  // Palette, foreground, background and cursor colours.
  '\x1b]104\x07\x1b]110\x07\x1b]111\x07\x1b]112\x07',
  '\r\n',
].join('');

function getCloseReason(end: ShellEnd): CloseReason {
  return end.reason === 'exited'
    ? { type: 'remoteExit', exitStatus: end.exitStatus, signal: end.signal }
    : { type: 'connectionError', code: end.code };
}

export function resetTerminalModes(terminal: Terminal): void {
  terminal.needsReset = false;
  terminal.privateModes = [];
  terminal.output.markQueueStale();
  terminal.output.write(utf8ToBytes(RESET_SEQUENCE));
}

/** The progress view shows the banner too, but only for as long as the sign-in takes. */
function printBanner(terminal: Terminal, banner: string | null): void {
  if (banner !== null) {
    terminal.output.write(utf8ToBytes(`${banner}\n`.replace(/\n/g, '\r\n')));
  }
}

/** Opens a shell and connects it to `terminal` until `attempt` ends. */
export async function openShell(terminal: Terminal, attempt: SessionAttempt): Promise<void> {
  const { signal, host } = attempt;
  let channel: ShellChannel | null = null;
  let startup: StartupScheduler | null = null;
  let requestedSize = terminal.size;
  // The listener can receive output before the promise of its channel resolves.
  let hasOutput = false;
  let unacknowledgedByteCount = 0;
  // `openChannel` calls back again when a shared connection refuses the channel.
  let hasPrintedBanner = false;

  function acknowledge(byteCount: number): void {
    unacknowledgedByteCount += byteCount;
    if (channel && !signal.aborted && unacknowledgedByteCount > 0) {
      channel.acknowledge(unacknowledgedByteCount);
      unacknowledgedByteCount = 0;
    }
  }

  const listener: ShellListener = {
    onData(bytes) {
      if (!signal.aborted) {
        hasOutput = true;
        startup?.handleOutput();
        terminal.output.write(bytes, acknowledge);
      }
    },
    onClosed: (end) => attempt.reportClosed(getCloseReason(end)),
  };

  const openedChannel = await attempt.openChannel((connection) => {
    if (terminal.needsReset) {
      resetTerminalModes(terminal);
    }
    if (!hasPrintedBanner) {
      hasPrintedBanner = true;
      printBanner(terminal, attempt.getBanner());
    }
    requestedSize = terminal.size;
    return connection.openShell(requestedSize, listener);
  });
  if (signal.aborted) {
    openedChannel.close();
    return;
  }

  channel = openedChannel;
  acknowledge(0);
  if (terminal.size !== requestedSize) {
    openedChannel.resize(terminal.size);
  }
  if (host.startupCommand) {
    const commandLine = utf8ToBytes(`${host.startupCommand}\r`);
    startup = scheduleStartupCommand(() => openedChannel.write(commandLine));
    if (hasOutput) {
      startup.handleOutput();
    }
  }

  terminal.shell = {
    writeInput(text) {
      startup?.flush();
      openedChannel.write(utf8ToBytes(text));
    },
    writeReply: (bytes) => openedChannel.write(bytes),
    resize: (size) => openedChannel.resize(size),
  };
  signal.addEventListener('abort', () => {
    startup?.cancel();
    terminal.shell = null;
    terminal.needsReset = true;
    openedChannel.close();
  });
}
