import type { Terminal } from '@xterm/xterm';
import { appendElement } from './dom';

/** The text is updated when output pauses, because each update costs a layout. */
const IDLE_DELAY_MS = 50;
const MAX_DELAY_MS = 1_000;

function readVisibleText({ buffer, rows }: Terminal): string {
  let text = '';
  for (let row = 0; row < rows; row += 1) {
    const line = buffer.active.getLine(buffer.active.viewportY + row);
    const separator = row === 0 || line?.isWrapped ? '' : '\n';
    text += separator + (line?.translateToString(true) ?? '');
  }
  return text.replace(/ +$/gm, '').trimEnd();
}

/**
 * Mirrors the visible rows as text for screen readers, which cannot read a canvas. The
 * `screenReaderMode` option does the same at a cost for every character of output.
 */
export function mirrorScreenText(terminal: Terminal): void {
  const element = appendElement('screen-text');
  element.setAttribute('role', 'document');
  element.setAttribute('aria-label', 'Terminal screen');
  let idleTimer: number | undefined;
  let maxDelayTimer: number | undefined;

  function updateText(): void {
    window.clearTimeout(idleTimer);
    window.clearTimeout(maxDelayTimer);
    maxDelayTimer = undefined;
    element.textContent = readVisibleText(terminal);
  }

  function scheduleUpdate(): void {
    window.clearTimeout(idleTimer);
    idleTimer = window.setTimeout(updateText, IDLE_DELAY_MS);
    maxDelayTimer ??= window.setTimeout(updateText, MAX_DELAY_MS);
  }

  terminal.onWriteParsed(scheduleUpdate);
  terminal.onRender(scheduleUpdate);
}
