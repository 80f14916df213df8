import { renderAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Root } from '@/root';
import { loadState } from '@/state/load-state';
import { FakeContextMenu } from '../../dev/context-menu.fake';
import { FakeRemoteDesktopView } from '../../dev/remote-desktop-view.fake';
import { FakeTerminalPageView } from '../../dev/terminal-page-view.fake';
import { createTestContext } from './test-context';

const WINDOW_SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1194, height: 834 } };

interface RenderOptions {
  device?: keyof typeof WINDOW_SIZES;
  /** Stores records and configures stand-ins before the app starts. */
  prepare?: (context: ReturnType<typeof createTestContext>) => unknown;
}

/** Starts the whole app on stand-ins, and resolves with them once the first screen shows. */
export async function renderApp({ device = 'phone', prepare }: RenderOptions = {}) {
  const size = { ...WINDOW_SIZES[device], scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });

  const context = createTestContext({
    ContextMenu: FakeContextMenu,
    RemoteDesktopView: FakeRemoteDesktopView,
    TerminalPageView: FakeTerminalPageView,
  });
  await loadState(context, 'dark');
  await prepare?.(context);

  await renderAsync(<Root services={context.services} />);
  await screen.findByLabelText('Sections', { includeHiddenElements: true });
  return context.services;
}
