import type { Terminal } from '@xterm/xterm';
import { appendElement } from './dom';

const UPDATE_INTERVAL_MS = 100;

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
  let isUpdateScheduled = false;

  function scheduleUpdate(): void {
    if (isUpdateScheduled) {
      return;
    }
    isUpdateScheduled = true;
    window.setTimeout(() => {
      isUpdateScheduled = false;
      element.textContent = readVisibleText(terminal);
    }, UPDATE_INTERVAL_MS);
  }

  terminal.onWriteParsed(scheduleUpdate);
  terminal.onRender(scheduleUpdate);
}
