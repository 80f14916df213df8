import type { Terminal } from '@xterm/xterm';
import { clamp } from './dom';

export interface Point {
  x: number;
  y: number;
}

/** `line` is an index into the buffer, scrollback included. */
export interface Cell {
  column: number;
  line: number;
}

/** Converts between page coordinates and the cells of an opened terminal. */
export class Grid {
  readonly screenElement: Element;

  constructor(private readonly terminal: Terminal) {
    const screenElement = terminal.element?.querySelector('.xterm-screen');
    if (!screenElement) {
      throw new Error('terminal must be opened before a Grid is created');
    }
    this.screenElement = screenElement;
  }

  getCellSize(): { width: number; height: number } {
    const { width, height } = this.screenElement.getBoundingClientRect();
    return { width: width / this.terminal.cols, height: height / this.terminal.rows };
  }

  /** Returns the visible cell nearest to `point`. */
  getCellAt(point: Point): Cell {
    const { left, top } = this.screenElement.getBoundingClientRect();
    const { width, height } = this.getCellSize();
    const { cols, rows, buffer } = this.terminal;
    return {
      column: clamp(Math.floor((point.x - left) / width), 0, cols - 1),
      line: clamp(Math.floor((point.y - top) / height), 0, rows - 1) + buffer.active.viewportY,
    };
  }

  /** Returns the top left corner of `cell`. */
  getCellOrigin({ column, line }: Cell): Point {
    const { left, top } = this.screenElement.getBoundingClientRect();
    const { width, height } = this.getCellSize();
    const row = line - this.terminal.buffer.active.viewportY;
    return { x: left + column * width, y: top + row * height };
  }

  getCursorCell(): Cell {
    const { cursorX, cursorY, baseY } = this.terminal.buffer.active;
    return { column: cursorX, line: baseY + cursorY };
  }

  isLineVisible(line: number): boolean {
    const row = line - this.terminal.buffer.active.viewportY;
    return row >= 0 && row < this.terminal.rows;
  }
}
