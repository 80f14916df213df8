import type { Services } from '@/services/services';
import { BrowserClipboard } from './browser-clipboard';
import { chooseBrowserFile } from './browser-file-chooser';
import { browserImageScaler } from './browser-image-scaler';
import { BrowserMap } from './browser-map';
import { FakeContextMenu } from './context-menu.fake';
import { BrowserDesktopView } from './desktop/browser-desktop-view';
import { FakeDocumentPicker } from './document-picker.fake';
import { FakeKeyValueStore } from './key-value-store.fake';
import { FakeKeychain } from './keychain.fake';
import { IframeTerminalPage } from './terminal-page-iframe';

const PARAMS_KEY = 'fairlead.params';

/** Returns the URL's query. The router drops it on navigation, so a reload uses the last one. */
export function readBrowserParams(): URLSearchParams {
  const query = location.search || (sessionStorage.getItem(PARAMS_KEY) ?? '');
  sessionStorage.setItem(PARAMS_KEY, query);
  return new URLSearchParams(query);
}

/** Each tab holds one installation per `scenario`, and a reload is a restart of the app. */
export function createBrowserServices(scenario: string) {
  return {
    clipboard: new BrowserClipboard(),
    documentPicker: new FakeDocumentPicker(chooseBrowserFile),
    imageScaler: browserImageScaler,
    keychain: new FakeKeychain(new BrowserMap(`fairlead.${scenario}.keychain`)),
    keyValueStore: new FakeKeyValueStore(new BrowserMap(`fairlead.${scenario}.values`)),
    ContextMenu: FakeContextMenu,
    RemoteDesktopView: BrowserDesktopView,
    TerminalPageView: IframeTerminalPage,
  } satisfies Partial<Services>;
}
