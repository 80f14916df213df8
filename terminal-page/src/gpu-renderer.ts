import { WebglAddon } from '@xterm/addon-webgl';
import type { Terminal } from '@xterm/xterm';

/** WebGL that is emulated on the CPU is slower than the DOM renderer. */
function hasGpu(): boolean {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('webgl2', { failIfMajorPerformanceCaveat: true });
  if (!context) {
    return false;
  }
  const debugInfo = context.getExtension('WEBGL_debug_renderer_info');
  const renderer = `${context.getParameter(debugInfo?.UNMASKED_RENDERER_WEBGL ?? context.RENDERER)}`;
  context.getExtension('WEBGL_lose_context')?.loseContext();
  return !/SwiftShader|llvmpipe/i.test(renderer);
}

/**
 * Renders with WebGL while the page has a context, and to the DOM otherwise. The system reclaims
 * contexts in the background, and when the pages of one process exceed its context limit.
 */
export class GpuRenderer {
  private readonly isSupported = hasGpu();
  private addon: WebglAddon | null = null;

  /** The two renderers have different cell widths, so `onFallback` must fit the terminal again. */
  constructor(
    private readonly terminal: Terminal,
    onFallback: () => void,
  ) {
    // The addon's own `onContextLoss` fires only after the screen has been blank for 3 seconds.
    terminal.element?.addEventListener(
      'webglcontextlost',
      (event) => {
        event.stopPropagation();
        this.disable();
        onFallback();
      },
      { capture: true },
    );
    this.enable();
  }

  enable(): void {
    if (!this.isSupported || this.addon) {
      return;
    }
    try {
      this.addon = new WebglAddon();
      this.terminal.loadAddon(this.addon);
    } catch {
      // The system refused a context, so the DOM renderer stays.
      this.disable();
    }
  }

  private disable(): void {
    this.addon?.dispose();
    this.addon = null;
  }
}
