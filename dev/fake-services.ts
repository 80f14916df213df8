import type { Services } from '@/services/services';
import { FakeAppInfo } from './app-info.fake';
import { FakeAppLifecycle } from './app-lifecycle.fake';
import { FakeBackgroundTime } from './background-time.fake';
import { FakeBilling } from './billing.fake';
import { FakeClipboard } from './clipboard.fake';
import { FakeClock } from './clock.fake';
import { FakeDeviceAuthentication } from './device-authentication.fake';
import { FakeDocumentPicker } from './document-picker.fake';
import { FakeFileSystem } from './file-system.fake';
import { FakeHaptics } from './haptics.fake';
import { FakeHardwareKeyboard } from './hardware-keyboard.fake';
import { FakeImageScaler } from './image-scaler.fake';
import { FakeInstallMarker } from './install-marker.fake';
import { FakeKeepAwake } from './keep-awake.fake';
import { FakeKeyTool } from './key-tool.fake';
import { FakeKeyValueStore } from './key-value-store.fake';
import { FakeKeychain } from './keychain.fake';
import { FakeMailComposer } from './mail-composer.fake';
import { FakeNetwork } from './network.fake';
import { FakeRandom } from './random.fake';
import { FakeRdpClient } from './rdp-client.fake';
import { FakeScreenPrivacy } from './screen-privacy.fake';
import { FakeSharing } from './sharing.fake';
import { FakeSshClient } from './ssh-client.fake';
import { FakeSystemAppearance } from './system-appearance.fake';

const EmptyView = (): null => null;

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Imports nothing from React Native, so it also runs in plain Node. The views draw nothing. */
export function createFakeServices() {
  const views: Pick<Services, 'ContextMenu' | 'RemoteDesktopView' | 'TerminalPageView'> = {
    ContextMenu: EmptyView,
    RemoteDesktopView: EmptyView,
    TerminalPageView: EmptyView,
  };
  const fileSystem = new FakeFileSystem();
  return {
    appLifecycle: new FakeAppLifecycle(),
    backgroundTime: new FakeBackgroundTime(),
    clipboard: new FakeClipboard(),
    documentPicker: new FakeDocumentPicker(),
    fileSystem,
    haptics: new FakeHaptics(),
    hardwareKeyboard: new FakeHardwareKeyboard(),
    keepAwake: new FakeKeepAwake(),
    keychain: new FakeKeychain(),
    keyTool: new FakeKeyTool(),
    keyValueStore: new FakeKeyValueStore(),
    network: new FakeNetwork(),
    random: new FakeRandom(),
    rdp: new FakeRdpClient(),
    screenPrivacy: new FakeScreenPrivacy(),
    sharing: new FakeSharing(),
    ssh: new FakeSshClient(fileSystem.tree),
    systemAppearance: new FakeSystemAppearance(),
    appInfo: new FakeAppInfo(),
    billing: new FakeBilling(),
    clock: new FakeClock(),
    deviceAuthentication: new FakeDeviceAuthentication(),
    imageScaler: new FakeImageScaler(),
    installMarker: new FakeInstallMarker(),
    mailComposer: new FakeMailComposer(),
    ...views,
  } satisfies Services;
}
