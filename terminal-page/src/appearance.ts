import { FitAddon } from '@xterm/addon-fit';
import type { ITheme, Terminal } from '@xterm/xterm';
import type { PageColors } from '../../src/domain/terminal-messages';
import { postToApp } from './bridge';

export const FONT_FAMILY = '"JetBrains Mono", monospace';

/** A keyboard animation or a divider drag resizes the page every frame, and each fit reflows. */
const FIT_DELAY_MS = 60;

const ANSI_COLOR_NAMES = [
  'black',
  'red',
  'green',
  'yellow',
  'blue',
  'magenta',
  'cyan',
  'white',
  'brightBlack',
  'brightRed',
  'brightGreen',
  'brightYellow',
  'brightBlue',
  'brightMagenta',
  'brightCyan',
  'brightWhite',
] as const;

/** xterm.js measures its cells once, so the fonts must be loaded before it opens. */
export async function loadFonts(): Promise<void> {
  await Promise.allSettled([...document.fonts].map((font) => font.load()));
}

function createTheme({ background, foreground, cursor, ansi }: PageColors): ITheme {
  const selectionBackground = `${cursor}55`;
  return {
    ...Object.fromEntries(ANSI_COLOR_NAMES.map((name, index) => [name, ansi[index]])),
    background,
    foreground,
    cursor,
    cursorAccent: background,
    selectionBackground,
    selectionInactiveBackground: selectionBackground,
  };
}

/** Owns the colours, the font size and the number of columns and rows. */
export class Appearance {
  private readonly fitAddon = new FitAddon();
  private fitTimer: number | undefined;
  private reportedSize = '';
  private appliedColors = '';

  constructor(private readonly terminal: Terminal) {
    terminal.loadAddon(this.fitAddon);
    window.addEventListener('resize', () => {
      window.clearTimeout(this.fitTimer);
      this.fitTimer = window.setTimeout(() => this.fit(), FIT_DELAY_MS);
    });
  }

  setColors(colors: PageColors): void {
    // Setting the theme discards the glyph cache and the colours that a program has set.
    if (this.appliedColors === JSON.stringify(colors)) {
      return;
    }
    this.appliedColors = JSON.stringify(colors);
    this.terminal.options.theme = createTheme(colors);
    const { style } = document.documentElement;
    style.background = colors.background;
    style.setProperty('--background', colors.background);
    style.setProperty('--foreground', colors.foreground);
    style.setProperty('--accent', colors.cursor);
  }

  setFontSize(fontSize: number): void {
    this.terminal.options.fontSize = fontSize;
    document.documentElement.style.setProperty('--font', `${fontSize}px ${FONT_FAMILY}`);
    this.fit();
  }

  fit(): void {
    // A view without a layout yet would reflow the buffer to two columns.
    if (window.innerWidth === 0 || window.innerHeight === 0) {
      return;
    }
    this.fitAddon.fit();
    const size = { columns: this.terminal.cols, rows: this.terminal.rows };
    if (this.reportedSize !== JSON.stringify(size)) {
      this.reportedSize = JSON.stringify(size);
      postToApp({ type: 'resized', size });
    }
  }
}
