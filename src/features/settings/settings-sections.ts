import Archive from 'lucide-react-native/icons/archive';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Palette from 'lucide-react-native/icons/palette';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ComponentType } from 'react';
import type { IconComponent } from '@/components/ui/icon';
import { THEMES } from '@/theme/themes';
import { TILE_COLORS } from '@/theme/tokens';
import { BackupSettings } from '../import/backup-settings';
import { SecuritySettings } from '../lock/security-settings';
import { LicenceSettings } from '../paywall/licence-settings';
import { AppearanceSettings } from './appearance-settings';
import { NoticesSettings } from './notices-settings';
import { ReportSettings } from './report-settings';
import { TerminalSettings } from './terminal-settings';
import { UpdatesSettings } from './updates-settings';

export interface SettingsSection {
  title: string;
  icon: IconComponent;
  color: string;
  Content: ComponentType;
  /** The title of each `Row`, `Section` or `Highlight`, and other words that a search finds it by. */
  rowKeywords: Record<string, string>;
}

export const APPEARANCE_SECTION: SettingsSection = {
  title: 'Appearance',
  icon: Palette,
  color: TILE_COLORS.purple,
  Content: AppearanceSettings,
  rowKeywords: {
    'Interface theme': `colours colors ${THEMES.map((theme) => theme.name).join(' ')}`,
    'Terminal theme': 'colours colors palette',
    'Reduce mode': 'home cards compact animation',
  },
};

export const LICENCE_SECTION: SettingsSection = {
  title: 'Licence',
  icon: BadgeCheck,
  color: TILE_COLORS.amber,
  Content: LicenceSettings,
  rowKeywords: {
    Plan: 'license pro free upgrade buy lifetime renewal',
    'Manage subscription': 'license cancel billing',
    Restore: 'license purchases',
    'Terms of Use': 'legal',
    'Privacy Policy': 'legal',
  },
};

export const SETTINGS_SECTIONS: SettingsSection[] = [
  APPEARANCE_SECTION,
  {
    title: 'Security',
    icon: Lock,
    color: TILE_COLORS.green,
    Content: SecuritySettings,
    rowKeywords: {
      'App lock': 'face id touch id fingerprint biometrics passcode pin',
      'Lock delay': 'inactivity timeout auto-lock',
      'Require passcode': 'pin biometrics',
      'Change passcode': 'pin',
      'Your data': 'privacy keychain passwords network telemetry tracking',
    },
  },
  {
    title: 'Terminal',
    icon: SquareTerminal,
    color: TILE_COLORS.slate,
    Content: TerminalSettings,
    rowKeywords: {
      'Font size': 'text zoom larger smaller',
      Scrollback: 'history lines buffer',
      'Keep screen awake': 'sleep display',
      Snippets: 'saved commands scripts macros',
      'Option as Meta': 'alt hardware keyboard emacs',
    },
  },
  {
    title: 'Import and backup',
    icon: Archive,
    color: TILE_COLORS.teal,
    Content: BackupSettings,
    rowKeywords: {
      'Import from a file': 'openssh config csv spreadsheet rdp restore clipboard',
      'Export a backup': 'save share move transfer',
    },
  },
  LICENCE_SECTION,
  {
    title: 'Updates',
    icon: RefreshCw,
    color: TILE_COLORS.blue,
    Content: UpdatesSettings,
    rowKeywords: {
      Version: 'about',
      'What’s new': "what's release notes changes",
      'Check for updates': 'store',
    },
  },
  {
    title: 'Report a problem',
    icon: Mail,
    color: TILE_COLORS.red,
    Content: ReportSettings,
    rowKeywords: { 'Write an email': 'bug support help feedback contact' },
  },
  {
    title: 'Open-source notices',
    icon: ScrollText,
    color: TILE_COLORS.teal,
    Content: NoticesSettings,
    rowKeywords: { 'Libraries and fonts': 'licences licenses credits acknowledgements' },
  },
];
