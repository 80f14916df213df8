import type { ComponentType } from 'react';
import type { AppLifecycle } from './app-lifecycle';
import type { BackgroundTime } from './background-time';
import type { Clipboard } from './clipboard';
import type { ContextMenuProps } from './context-menu';
import type { DocumentPicker } from './document-picker';
import type { Haptics } from './haptics';
import type { HardwareKeyboard } from './hardware-keyboard';
import type { KeepAwake } from './keep-awake';
import type { KeyTool } from './key-tool';
import type { KeyValueStore } from './key-value-store';
import type { Keychain } from './keychain';
import type { Network } from './network';
import type { Random } from './random';
import type { ScreenPrivacy } from './screen-privacy';
import type { Sharing } from './sharing';
import type { SshClient } from './ssh-client';
import type { TerminalPageViewProps } from './terminal-page-view';
import type { InstallMarker } from './install-marker';
import type { Billing } from './billing';
import type { AppInfo } from './app-info';
import type { MailComposer } from './mail-composer';

/** Everything that the app needs from the device. An entry point hands it to `Root`. */
export interface Services {
  appLifecycle: AppLifecycle;
  backgroundTime: BackgroundTime;
  clipboard: Clipboard;
  documentPicker: DocumentPicker;
  haptics: Haptics;
  hardwareKeyboard: HardwareKeyboard;
  keepAwake: KeepAwake;
  keychain: Keychain;
  keyTool: KeyTool;
  keyValueStore: KeyValueStore;
  network: Network;
  random: Random;
  screenPrivacy: ScreenPrivacy;
  sharing: Sharing;
  ssh: SshClient;
  installMarker: InstallMarker;
  billing: Billing;
  appInfo: AppInfo;
  mailComposer: MailComposer;
  ContextMenu: ComponentType<ContextMenuProps>;
  TerminalPageView: ComponentType<TerminalPageViewProps>;
}
