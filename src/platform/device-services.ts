import type { Services } from '@/services/services';
import { loadBilling } from '../../modules/billing/src/load-billing';
import { createFileSystem } from '../../modules/remote-engine/src/file-system';
import { createKeyTool } from '../../modules/remote-engine/src/key-tool';
import { loadEngine } from '../../modules/remote-engine/src/load-engine';
import { createRdpClient } from '../../modules/remote-engine/src/rdp-client';
import { createSshClient } from '../../modules/remote-engine/src/ssh-client';
import { deviceAppInfo } from './app-info';
import { deviceAppLifecycle } from './app-lifecycle';
import { deviceBackgroundTime } from './background-time';
import { deviceClipboard } from './clipboard';
import { deviceClock } from './clock';
import { NativeContextMenu } from './context-menu';
import { deviceAuthentication } from './device-authentication';
import { deviceDocumentPicker } from './document-picker';
import { createDeviceDocuments } from './documents';
import { deviceHaptics } from './haptics';
import { deviceHardwareKeyboard } from './hardware-keyboard';
import { deviceImageScaler } from './image-scaler';
import { deviceInstallMarker } from './install-marker';
import { deviceKeepAwake } from './keep-awake';
import { deviceKeyValueStore } from './key-value-store';
import { deviceKeychain } from './keychain';
import { deviceMailComposer } from './mail-composer';
import { deviceNetwork } from './network';
import { deviceRandom } from './random';
import { NativeRemoteDesktopView } from './remote-desktop-view';
import { deviceScreenPrivacy } from './screen-privacy';
import { deviceSharing } from './sharing';
import { deviceSystemAppearance } from './system-appearance';
import { WebViewTerminalPage } from './terminal-page-view';

export function createDeviceServices(): Services {
  const engine = loadEngine();
  return {
    appInfo: deviceAppInfo,
    appLifecycle: deviceAppLifecycle,
    backgroundTime: deviceBackgroundTime,
    billing: loadBilling(),
    clipboard: deviceClipboard,
    clock: deviceClock,
    deviceAuthentication,
    documentPicker: deviceDocumentPicker,
    fileSystem: createFileSystem(engine, createDeviceDocuments()),
    haptics: deviceHaptics,
    hardwareKeyboard: deviceHardwareKeyboard,
    imageScaler: deviceImageScaler,
    installMarker: deviceInstallMarker,
    keepAwake: deviceKeepAwake,
    keychain: deviceKeychain,
    keyTool: createKeyTool(engine),
    keyValueStore: deviceKeyValueStore,
    mailComposer: deviceMailComposer,
    network: deviceNetwork,
    random: deviceRandom,
    rdp: createRdpClient(engine),
    screenPrivacy: deviceScreenPrivacy,
    sharing: deviceSharing,
    ssh: createSshClient(engine),
    systemAppearance: deviceSystemAppearance,
    ContextMenu: NativeContextMenu,
    RemoteDesktopView: NativeRemoteDesktopView,
    TerminalPageView: WebViewTerminalPage,
  };
}
