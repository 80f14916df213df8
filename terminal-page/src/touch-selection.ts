import type { Terminal } from '@xterm/xterm';
import type { SelectionAnchor } from '../../src/domain/terminal-messages';
import { postToApp } from './bridge';
import { appendElement } from './dom';
import type { Cell, Grid, Point } from './grid';

/** Paths, addresses and URLs contain none of these, so each is selected as one word. */
const WORD_SEPARATORS = /[\s()[\]{}<>'"`,;|│]/;

const AUTO_SCROLL_INTERVAL_MS = 60;

type Edge = 'start' | 'end';

/** Inclusive cell indexes, counted in reading order from the start of the buffer. */
interface IndexRange {
  first: number;
  last: number;
}

interface Drag {
  /** The cells that stay selected wherever the finger goes. */
  fixedRange: IndexRange;
  /** From the finger to the cell that it moves. */
  offset: Point;
  point: Point | null;
  autoScrollTimer: number;
}

function createHandle(edge: Edge): HTMLElement {
  const handle = appendElement('selection-handle');
  handle.dataset.edge = edge;
  handle.hidden = true;
  return handle;
}

/** Selection by long press and by handles. The app draws the actions at the reported anchor. */
export class TouchSelection {
  private readonly handles = { start: createHandle('start'), end: createHandle('end') };
  /** The long-pressed cell while the actions are offered, with or without selected text. */
  private pressedCell: Cell | null = null;
  private drag: Drag | null = null;
  private reportedAnchor = 'null';

  constructor(
    private readonly terminal: Terminal,
    private readonly grid: Grid,
  ) {
    terminal.onRender(() => this.render());
    terminal.onSelectionChange(() => this.render());
  }

  get isShowing(): boolean {
    return this.pressedCell !== null;
  }

  getHandleEdge(target: EventTarget | null): Edge | null {
    return (['start', 'end'] as const).find((edge) => this.handles[edge] === target) ?? null;
  }

  /** Selects the word at `point` and lets the same touch extend the selection. */
  startAt(point: Point): void {
    postToApp({ type: 'longPressed' });
    this.pressedCell = this.grid.getCellAt(point);
    const index = this.getIndex(this.pressedCell);
    const wordRange = this.findWord(index);
    this.startDrag(wordRange ?? { first: index, last: index }, { x: 0, y: 0 });
    if (wordRange) {
      this.select(wordRange);
    } else {
      this.terminal.clearSelection();
    }
  }

  startHandleDrag(edge: Edge, point: Point): void {
    const range = this.getSelectedRange();
    if (!range) {
      return;
    }
    const [movingIndex, fixedIndex] =
      edge === 'start' ? [range.first, range.last] : [range.last, range.first];
    const origin = this.grid.getCellOrigin(this.getCell(movingIndex));
    const { width, height } = this.grid.getCellSize();
    this.startDrag(
      { first: fixedIndex, last: fixedIndex },
      { x: origin.x + width / 2 - point.x, y: origin.y + height / 2 - point.y },
    );
  }

  dragTo(point: Point): void {
    if (this.drag) {
      this.drag.point = { x: point.x + this.drag.offset.x, y: point.y + this.drag.offset.y };
      this.extendSelection();
    }
  }

  endDrag(): void {
    window.clearInterval(this.drag?.autoScrollTimer);
    this.drag = null;
    this.render();
  }

  /** Offers the actions for the current selection, or for pasting if there is none. */
  showActions(cell: Cell): void {
    this.pressedCell = cell;
    this.render();
  }

  hideActions(): void {
    this.pressedCell = null;
    this.render();
  }

  selectAll(): void {
    const buffer = this.terminal.buffer.active;
    let lastLine = buffer.length - 1;
    while (lastLine > 0 && buffer.getLine(lastLine)?.translateToString(true) === '') {
      lastLine -= 1;
    }
    this.select({ first: 0, last: (lastLine + 1) * this.terminal.cols - 1 });
    this.showActions(this.grid.getCursorCell());
  }

  clear(): void {
    this.pressedCell = null;
    if (this.terminal.hasSelection()) {
      this.terminal.clearSelection();
    }
    this.endDrag();
  }

  private startDrag(fixedRange: IndexRange, offset: Point): void {
    window.clearInterval(this.drag?.autoScrollTimer);
    const autoScrollTimer = window.setInterval(() => this.autoScroll(), AUTO_SCROLL_INTERVAL_MS);
    this.drag = { fixedRange, offset, point: null, autoScrollTimer };
    this.render();
  }

  private autoScroll(): void {
    const y = this.drag?.point?.y;
    const { top, bottom } = this.grid.screenElement.getBoundingClientRect();
    if (y !== undefined && (y < top || y > bottom)) {
      this.terminal.scrollLines(y < top ? -1 : 1);
      this.extendSelection();
    }
  }

  private extendSelection(): void {
    if (this.drag?.point) {
      const index = this.getIndex(this.grid.getCellAt(this.drag.point));
      const { first, last } = this.drag.fixedRange;
      this.select({ first: Math.min(first, index), last: Math.max(last, index) });
    }
  }

  private getIndex({ column, line }: Cell): number {
    return line * this.terminal.cols + column;
  }

  private getCell(index: number): Cell {
    const { cols } = this.terminal;
    return { column: index % cols, line: Math.floor(index / cols) };
  }

  /** Returns null for the second cell of a wide character. */
  private getCharacters(index: number): string | null {
    const { column, line } = this.getCell(index);
    const cell = this.terminal.buffer.active.getLine(line)?.getCell(column);
    return cell?.getWidth() === 0 ? null : cell?.getChars() || ' ';
  }

  private findWord(index: number): IndexRange | null {
    const isInWord = (cellIndex: number): boolean =>
      !WORD_SEPARATORS.test(this.getCharacters(cellIndex) ?? '');
    const continuesPrevious = (cellIndex: number): boolean => {
      const { column, line } = this.getCell(cellIndex);
      return column > 0 || this.terminal.buffer.active.getLine(line)?.isWrapped === true;
    };
    if (!isInWord(index)) {
      return null;
    }
    const range = { first: index, last: index };
    while (range.first > 0 && continuesPrevious(range.first) && isInWord(range.first - 1)) {
      range.first -= 1;
    }
    while (continuesPrevious(range.last + 1) && isInWord(range.last + 1)) {
      range.last += 1;
    }
    return range;
  }

  private select({ first, last }: IndexRange): void {
    const wholeFirst = this.getCharacters(first) === null ? first - 1 : first;
    const wholeLast = this.getCharacters(last + 1) === null ? last + 1 : last;
    const { column, line } = this.getCell(wholeFirst);
    this.terminal.select(column, line, wholeLast - wholeFirst + 1);
  }

  private getSelectedRange(): IndexRange | null {
    const position = this.terminal.getSelectionPosition();
    if (!position) {
      return null;
    }
    return {
      first: this.getIndex({ column: position.start.x, line: position.start.y }),
      last: this.getIndex({ column: position.end.x, line: position.end.y }) - 1,
    };
  }

  private render(): void {
    if (!this.pressedCell) {
      this.handles.start.hidden = true;
      this.handles.end.hidden = true;
      this.reportAnchor(null);
      return;
    }
    const range = this.getSelectedRange();
    const firstCell = range ? this.getCell(range.first) : this.pressedCell;
    const lastCell = range ? this.getCell(range.last) : this.pressedCell;
    const start = this.grid.getCellOrigin(firstCell);
    const end = this.grid.getCellOrigin({ column: lastCell.column + 1, line: lastCell.line + 1 });
    this.placeHandle('start', start, range !== null && this.grid.isLineVisible(firstCell.line));
    this.placeHandle('end', end, range !== null && this.grid.isLineVisible(lastCell.line));

    const centerX = firstCell.line === lastCell.line ? (start.x + end.x) / 2 : innerWidth / 2;
    const anchor = { centerX, top: start.y, bottom: end.y, hasText: range !== null };
    this.reportAnchor(this.drag ? null : anchor);
  }

  private placeHandle(edge: Edge, { x, y }: Point, isVisible: boolean): void {
    const handle = this.handles[edge];
    handle.hidden = !isVisible;
    handle.style.left = `${x}px`;
    handle.style.top = `${y}px`;
    handle.style.setProperty('--cell-height', `${this.grid.getCellSize().height}px`);
  }

  private reportAnchor(anchor: SelectionAnchor | null): void {
    if (this.reportedAnchor !== JSON.stringify(anchor)) {
      this.reportedAnchor = JSON.stringify(anchor);
      postToApp({ type: 'selectionChanged', anchor });
    }
  }
}
