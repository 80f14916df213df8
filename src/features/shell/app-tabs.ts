import { atom } from 'jotai';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';

export const APP_TABS = [
  { routeName: 'index', title: 'Home', icon: House },
  { routeName: 'hosts', title: 'Hosts', icon: Server },
  { routeName: 'keys', title: 'Keys', icon: KeyRound },
  { routeName: 'settings', title: 'Settings', icon: Settings },
] as const;

/** The navigator's current route, for the layers that are mounted outside the navigator. */
export const currentRouteNameAtom = atom<string | undefined>(undefined);
