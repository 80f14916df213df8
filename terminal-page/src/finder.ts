import { SearchAddon, type ISearchOptions } from '@xterm/addon-search';
import type { Terminal } from '@xterm/xterm';
import { MAX_FIND_MATCHES, type FindStep } from '../../src/domain/terminal-messages';
import { postToApp } from './bridge';

/** Searches the scrollback, starting from the newest output. */
export class Finder {
  private readonly addon = new SearchAddon({ highlightLimit: MAX_FIND_MATCHES });

  constructor(private readonly terminal: Terminal) {
    terminal.loadAddon(this.addon);
    this.addon.onDidChangeResults(({ resultIndex, resultCount }) => {
      postToApp({ type: 'findResult', result: { index: resultIndex, count: resultCount } });
    });
  }

  find(query: string, step: FindStep): void {
    if (step === 'first') {
      this.clear();
    }
    if (step === 'newer') {
      this.addon.findNext(query, this.getOptions());
    } else {
      this.addon.findPrevious(query, this.getOptions());
    }
  }

  clear(): void {
    this.addon.clearDecorations();
    this.terminal.clearSelection();
  }

  private getOptions(): ISearchOptions {
    const { yellow = '', cursor = '' } = this.terminal.options.theme ?? {};
    return {
      decorations: {
        matchBorder: yellow,
        matchOverviewRuler: yellow,
        activeMatchBorder: cursor,
        activeMatchColorOverviewRuler: cursor,
      },
    };
  }
}
