import type { Services } from '@/services/services';
import { createFileSystem } from '../../modules/remote-engine/src/file-system';
import { createKeyTool } from '../../modules/remote-engine/src/key-tool';
import { loadEngine } from '../../modules/remote-engine/src/load-engine';
import { createRdpClient } from '../../modules/remote-engine/src/rdp-client';
import { createSshClient } from '../../modules/remote-engine/src/ssh-client';
import { deviceAppLifecycle } from './app-lifecycle';
import { deviceBackgroundTime } from './background-time';
import { deviceClipboard } from './clipboard';
import { NativeContextMenu } from './context-menu';
import { deviceDocumentPicker } from './document-picker';
import { createDeviceDocuments } from './documents';
import { deviceHaptics } from './haptics';
import { deviceHardwareKeyboard } from './hardware-keyboard';
import { deviceKeepAwake } from './keep-awake';
import { deviceKeyValueStore } from './key-value-store';
import { deviceKeychain } from './keychain';
import { deviceNetwork } from './network';
import { deviceRandom } from './random';
import { NativeRemoteDesktopView } from './remote-desktop-view';
import { deviceScreenPrivacy } from './screen-privacy';
import { deviceSharing } from './sharing';
import { WebViewTerminalPage } from './terminal-page-view';
import { deviceInstallMarker } from './install-marker';
import { loadBilling } from '../../modules/billing/src/load-billing';
import { deviceAppInfo } from './app-info';
import { deviceMailComposer } from './mail-composer';
import { deviceClock } from './clock';
import { deviceAuthentication } from './device-authentication';
import { deviceImageScaler } from './image-scaler';

export function createDeviceServices(): Services {
  const engine = loadEngine();
  return {
    appLifecycle: deviceAppLifecycle,
    backgroundTime: deviceBackgroundTime,
    clipboard: deviceClipboard,
    documentPicker: deviceDocumentPicker,
    fileSystem: createFileSystem(engine, createDeviceDocuments()),
    haptics: deviceHaptics,
    hardwareKeyboard: deviceHardwareKeyboard,
    keepAwake: deviceKeepAwake,
    keychain: deviceKeychain,
    keyTool: createKeyTool(engine),
    keyValueStore: deviceKeyValueStore,
    network: deviceNetwork,
    random: deviceRandom,
    rdp: createRdpClient(engine),
    screenPrivacy: deviceScreenPrivacy,
    sharing: deviceSharing,
    ssh: createSshClient(engine),
    installMarker: deviceInstallMarker,
    billing: loadBilling(),
    appInfo: deviceAppInfo,
    mailComposer: deviceMailComposer,
    clock: deviceClock,
    deviceAuthentication,
    imageScaler: deviceImageScaler,
    ContextMenu: NativeContextMenu,
    RemoteDesktopView: NativeRemoteDesktopView,
    TerminalPageView: WebViewTerminalPage,
  };
}
