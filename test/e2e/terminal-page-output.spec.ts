import { expect, type Page } from '@playwright/test';
import { resetTerminalModes } from '@/sessions/terminal/shell-driver';
import { test } from './support/terminal-page';

const CURSOR_POSITION_QUERY = '\x1b[6n';

/** Runs in the page, and makes the browser's software WebGL pass for a GPU. */
function reportHardwareGpu(): void {
  const { getContext } = HTMLCanvasElement.prototype;
  const { getParameter } = WebGL2RenderingContext.prototype;
  Object.assign(HTMLCanvasElement.prototype, {
    getContext(this: HTMLCanvasElement, contextType: string, options?: object) {
      return getContext.call(this, contextType, {
        ...options,
        failIfMajorPerformanceCaveat: false,
      });
    },
  });
  WebGL2RenderingContext.prototype.getParameter = function (name) {
    const value: unknown = getParameter.call(this, name);
    return typeof value === 'string' ? value.replace(/SwiftShader|llvmpipe/gi, 'GPU') : value;
  };
}

test.describe('rendering', () => {
  test('draws true colour', async ({ harness, page }) => {
    await harness.print('\x1b[38;2;12;200;99mgreen');
    await expect(page.locator('.xterm-rows').getByText('green')).toHaveCSS(
      'color',
      'rgb(12, 200, 99)',
    );
  });

  test('gives wide characters and emoji two cells', async ({ harness }) => {
    await harness.print(`日🚀${CURSOR_POSITION_QUERY}`);
    expect(await harness.readSentText()).toBe('\x1b[1;5R');
  });

  test('loads the bundled font', async ({ harness, page }) => {
    await harness.print('text');
    const statuses = await page.evaluate(() => [...document.fonts].map((font) => font.status));
    expect(statuses).toEqual(['loaded', 'loaded']);
  });

  test('reports a new size when the view shrinks', async ({ harness, page }) => {
    const { rows } = harness.terminal.size;
    await page.setViewportSize({ width: 390, height: 250 });
    await expect.poll(() => harness.terminal.size.rows).toBeLessThan(rows);
  });

  test('applies a shorter scrollback to existing output', async ({ harness }) => {
    await harness.print('line\r\n'.repeat(500));
    await harness.configure({ scrollbackLines: 100 });
    await harness.post({ type: 'selectAll' });
    const lineCount = (await harness.readSelection()).split('\n').length;
    expect(lineCount).toBe(100 + harness.terminal.size.rows - 1);
  });
});

test.describe('isolation', () => {
  test('shows markup in output as text', async ({ harness }) => {
    const markup = '<img src=x onerror=alert(1)>';
    await harness.print(markup);
    await expect.poll(() => harness.readScreen()).toBe(markup);
  });

  test('does not answer a request for the clipboard or the title', async ({ harness }) => {
    await harness.context.services.clipboard.writeText('secret');
    await harness.print('\x1b]52;c;?\x07\x1b]0;title\x07\x1b[21t');
    expect(await harness.readSentText()).toBe('');
  });

  test('blocks script other than its own', async ({ harness, page, expectedErrors }) => {
    expectedErrors.push(/Content Security Policy/);
    await harness.print('');
    await page.evaluate(() => {
      const script = document.createElement('script');
      script.textContent = 'document.title = "changed"';
      document.body.append(script);
    });
    await expect(page).toHaveTitle('Terminal');
  });

  test('blocks requests', async ({ harness, page, baseURL, expectedErrors }) => {
    expectedErrors.push(/Content Security Policy/);
    await harness.print('');
    const request = page.evaluate((url) => fetch(url, { mode: 'no-cors' }), baseURL ?? '');
    await expect(request).rejects.toThrow('Failed to fetch');
  });
});

test.describe('the WebGL renderer', () => {
  const getCanvas = (page: Page) => page.locator('.xterm-screen > canvas:not([class])');

  async function loseContext(page: Page): Promise<void> {
    await getCanvas(page).evaluate((canvas: HTMLCanvasElement) =>
      canvas.getContext('webgl2')?.getExtension('WEBGL_lose_context')?.loseContext(),
    );
    await expect(getCanvas(page)).toHaveCount(0);
  }

  test.beforeEach(async ({ harness, page }) => {
    await page.addInitScript(reportHardwareGpu);
    await harness.load();
    await harness.print('text');
  });

  test('replaces the DOM renderer on a device with a GPU', async ({ page }) => {
    await expect(getCanvas(page)).toBeVisible();
    await expect(page.locator('.xterm-rows')).toHaveCount(0);
  });

  test('falls back to the DOM when its context is lost', async ({ page }) => {
    await loseContext(page);
    await expect(page.locator('.xterm-rows')).toContainText('text');
  });

  test('leaves no column outside the page after the fallback', async ({ page }) => {
    await loseContext(page);
    await expect(page.locator('.xterm-screen')).toBeInViewport({ ratio: 1 });
  });

  test('returns when the pane is next activated', async ({ harness, page }) => {
    await loseContext(page);
    await harness.post({ type: 'setState', isActive: true, isOpen: true });
    await expect(getCanvas(page)).toBeVisible();
  });
});

test.describe('a replaced page', () => {
  test('repaints the earlier output', async ({ harness }) => {
    await harness.print('first\r\nsecond');
    await harness.load();
    await expect.poll(() => harness.readScreen()).toBe('first\nsecond');
  });

  test('sends no earlier input or reply again', async ({ harness, page }) => {
    await page.keyboard.type('ls');
    await harness.print(CURSOR_POSITION_QUERY);
    await harness.load();
    expect(await harness.readSentText()).toBe('ls\x1b[1;1R');
  });
});

test.describe('the reset before a reconnect', () => {
  test('leaves a full-screen program and keeps the scrollback', async ({ harness }) => {
    await harness.print('one\r\ntwo\x1b[?1049h\x1b[Heditor\x1b[3');
    resetTerminalModes(harness.terminal);
    await harness.print('new');
    await expect.poll(() => harness.readScreen()).toBe('one\ntwo\nnew');
  });

  test('continues below the old prompt', async ({ harness }) => {
    await harness.print('one\r\ntwo');
    resetTerminalModes(harness.terminal);
    await harness.print('new');
    await expect.poll(() => harness.readScreen()).toBe('one\ntwo\nnew');
  });

  test('turns off every input mode', async ({ harness }) => {
    await harness.print('\x1b[?1;66;1002;1004;1006;1049;2004h');
    resetTerminalModes(harness.terminal);
    await harness.print('');
    expect((await harness.waitForMessage('modesChanged')).privateModes).toEqual([]);
  });
});

test.describe('find', () => {
  const OUTPUT = `Needle\r\n${'hay\r\n'.repeat(100)}needle\r\n`;

  test('starts at the newest match', async ({ harness }) => {
    await harness.print(OUTPUT);
    await harness.post({ type: 'find', query: 'needle', step: 'first' });
    expect((await harness.waitForMessage('findResult')).result).toEqual({ index: 1, count: 2 });
  });

  test('scrolls to an older match', async ({ harness }) => {
    await harness.print(OUTPUT);
    await harness.post({ type: 'find', query: 'needle', step: 'first' });
    await harness.post({ type: 'find', query: 'needle', step: 'older' });
    await expect.poll(() => harness.readScreen()).toMatch(/^Needle/);
  });
});
