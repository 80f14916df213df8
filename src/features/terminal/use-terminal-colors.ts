import { useAtomValue } from 'jotai';
import { useSession } from '@/features/connection/use-session';
import { hostsAtom } from '@/state/collections';
import { settingsAtom } from '@/state/settings';
import type { TerminalColors } from '@/theme/theme';
import { getTheme } from '@/theme/themes';

/** The host's terminal theme, else the one in Settings, else the interface theme's. */
export function useTerminalColors(sessionId: string): TerminalColors {
  const session = useSession(sessionId);
  const hosts = useAtomValue(hostsAtom);
  const settings = useAtomValue(settingsAtom);
  const hostThemeId = session && hosts.get(session.hostId)?.terminalThemeId;
  return getTheme(hostThemeId ?? settings.terminalThemeId ?? settings.uiThemeId).terminal;
}
