import { expect } from '@playwright/test';
import type { DeviceInput, Point } from './support/device-input';
import { test, type TerminalPageHarness } from './support/terminal-page';

const UPPER_POINT = { x: 200, y: 100 };
const LOWER_POINT = { x: 200, y: 300 };
const NUMBERED_LINES = Array.from({ length: 500 }, (_, index) => `${index}`).join('\r\n');

async function readTopLineNumber(harness: TerminalPageHarness): Promise<number> {
  return Number.parseInt(await harness.readScreen(), 10);
}

async function printNumberedLines(harness: TerminalPageHarness): Promise<number> {
  await harness.print(NUMBERED_LINES);
  await expect.poll(() => harness.readScreen()).toMatch(/499$/);
  return readTopLineNumber(harness);
}

async function longPress(
  harness: TerminalPageHarness,
  device: DeviceInput,
  point: Point,
  dragTarget?: Point,
): Promise<void> {
  await device.touch('touchStart', [point]);
  await harness.waitForMessage('longPressed');
  if (dragTarget) {
    await device.touch('touchMove', [dragTarget]);
  }
  await device.touch('touchEnd', []);
}

test.describe('scrolling', () => {
  test('a drag moves the scrollback with the finger', async ({ harness, device }) => {
    const topLine = await printNumberedLines(harness);
    await device.drag(await harness.getCellCenter(5, 2), await harness.getCellCenter(5, 12.4));
    await expect.poll(() => readTopLineNumber(harness)).toBe(topLine - 10);
  });

  test('a fling continues after the finger lifts', async ({ harness, device }) => {
    const topLine = await printNumberedLines(harness);
    await device.fling(await harness.getCellCenter(5, 2), await harness.getCellCenter(5, 12));
    await expect.poll(() => readTopLineNumber(harness)).toBeLessThan(topLine - 20);
  });

  test('typing returns to the cursor', async ({ harness, device, page }) => {
    const topLine = await printNumberedLines(harness);
    await device.drag(UPPER_POINT, LOWER_POINT);
    await expect.poll(() => readTopLineNumber(harness)).toBeLessThan(topLine);
    await page.keyboard.type('a');
    await expect.poll(() => readTopLineNumber(harness)).toBe(topLine);
  });

  test('a drag in a full-screen program sends arrow keys', async ({ harness, device }) => {
    await harness.print('\x1b[?1049h\x1b[?1h');
    await device.drag(await harness.getCellCenter(5, 8), await harness.getCellCenter(5, 4.6));
    expect(await harness.readSentText()).toBe('\x1bOB'.repeat(3));
  });

  test('a fling with mouse tracking sends only valid wheel reports', async ({
    harness,
    device,
  }) => {
    await harness.print('\x1b[?1049h\x1b[?1000h\x1b[?1006h');
    await device.fling(await harness.getCellCenter(4, 2), await harness.getCellCenter(4, 14));
    await expect
      .poll(async () => (await harness.readSentText()).replaceAll('\x1b', ''))
      .toMatch(/^(\[<64;5;3M){8,}$/);
  });
});

test.describe('a tap', () => {
  test('is a click for a program that tracks the mouse', async ({ harness, device }) => {
    await harness.print('\x1b[?1000h\x1b[?1006h');
    await device.tap(await harness.getCellCenter(9, 4));
    expect(await harness.readSentText()).toBe('\x1b[<0;10;5M\x1b[<0;10;5m');
  });

  test('focuses a page that is not active', async ({ harness, device, page }) => {
    await harness.post({ type: 'setState', isActive: false, isOpen: true });
    await device.tap(UPPER_POINT);
    await harness.waitForMessage('focused');
    await expect(page.getByRole('textbox')).toBeFocused();
  });

  test('on a URL reports it and does not navigate', async ({ harness, device, page }) => {
    await harness.print('see https://example.com/docs now');
    await device.tap(await harness.getCellCenter(10, 0));
    expect((await harness.waitForMessage('linkActivated')).url).toBe('https://example.com/docs');
    expect(page.url()).toBe('about:blank');
  });

  test('on a hyperlink reports its target, not its text', async ({ harness, device }) => {
    await harness.print('\x1b]8;;https://example.org/\x07https://example.com\x1b]8;;\x07');
    await device.tap(await harness.getCellCenter(10, 0));
    expect((await harness.waitForMessage('linkActivated')).url).toBe('https://example.org/');
  });

  test('ignores a hyperlink that is not http or https', async ({ harness, device }) => {
    await harness.print('\x1b]8;;javascript:alert(1)\x07click here\x1b]8;;\x07');
    await device.tap(await harness.getCellCenter(3, 0));
    await harness.print('');
    expect(harness.getMessages('linkActivated')).toEqual([]);
  });
});

test.describe('selection', () => {
  test('a long press selects a whole path', async ({ harness, device }) => {
    await harness.print('open "/etc/nginx/nginx.conf" now');
    await longPress(harness, device, await harness.getCellCenter(12, 0));
    expect(await harness.readSelection()).toBe('/etc/nginx/nginx.conf');
  });

  test('a long press selects wide characters whole', async ({ harness, device }) => {
    await harness.print('a 日本語 b');
    await longPress(harness, device, await harness.getCellCenter(5, 0));
    expect(await harness.readSelection()).toBe('日本語');
  });

  test('a long press on a blank offers actions without text', async ({ harness, device }) => {
    await longPress(harness, device, LOWER_POINT);
    expect((await harness.waitForMessage('selectionChanged')).anchor?.hasText).toBe(false);
  });

  test('a copied wrapped line has no added newline', async ({ harness, device }) => {
    const longLine = 'word '.repeat(19) + 'end';
    const { columns } = harness.terminal.size;
    const lastIndex = longLine.length - 1;
    await harness.print(`${longLine}\r\nnext`);
    const lastCell = await harness.getCellCenter(
      lastIndex % columns,
      Math.floor(lastIndex / columns),
    );
    await longPress(harness, device, await harness.getCellCenter(1, 0), lastCell);
    expect(await harness.readSelection()).toBe(longLine);
  });

  test('dragging the end handle extends the selection', async ({ harness, device }) => {
    await harness.print('\r\n\r\none two\r\nthree four');
    await longPress(harness, device, await harness.getCellCenter(5, 2));
    await device.drag(await harness.getCellCenter(7, 3), await harness.getCellCenter(5, 4));
    expect(await harness.readSelection()).toBe('two\nthree');
  });

  test('a tap clears the selection', async ({ harness, device }) => {
    await harness.print('hello');
    await longPress(harness, device, await harness.getCellCenter(1, 0));
    await device.tap(LOWER_POINT);
    expect(await harness.readSelection()).toBe('');
  });

  test('Select all ends at the last line of text', async ({ harness }) => {
    await harness.print('one\r\ntwo');
    await harness.post({ type: 'selectAll' });
    expect(await harness.readSelection()).toBe('one\ntwo');
  });
});

test('a pinch scales the font and reduces the columns', async ({ harness, device }) => {
  const initialColumns = harness.terminal.size.columns;
  await device.touch('touchStart', [UPPER_POINT, LOWER_POINT]);
  await device.touch('touchMove', [UPPER_POINT, { x: 200, y: 408 }]);
  await device.touch('touchEnd', []);
  expect((await harness.waitForMessage('pinched')).fontSize).toBe(20);
  expect(harness.terminal.size.columns).toBeLessThan(initialColumns);
});
