import FolderGlyph from 'lucide-react-native/icons/folder';
import Monitor from 'lucide-react-native/icons/monitor';
import Server from 'lucide-react-native/icons/server';
import { use, type ReactElement } from 'react';
import type { Folder } from '@/domain/folder';
import type { Host } from '@/domain/host';
import { applyOpacity } from '@/theme/color';
import { TILE_COLORS } from '@/theme/tokens';
import { BUILT_IN_ICONS } from './icons/built-in-icons';
import { ImageTile, ImageUrisContext } from './icons/image-tile';
import { LogoTile } from './icons/logo-tile';
import { LOGOS } from './icons/logos';
import { IconTile } from './ui/icon-tile';

const DEFAULT_ICONS = {
  ssh: { icon: Server, color: TILE_COLORS.slate },
  rdp: { icon: Monitor, color: TILE_COLORS.blue },
};
const ICONS_BY_REF = new Map(BUILT_IN_ICONS.map((icon) => [`icon:${icon.name}`, icon]));
const LOGOS_BY_REF = new Map(LOGOS.map((logo) => [`logo:${logo.slug}`, logo]));

interface HostIconProps {
  host: Pick<Host, 'iconRef' | 'protocol'>;
  size?: number;
}

export function HostIcon({ host, size = 38 }: HostIconProps): ReactElement {
  const imageUri = use(ImageUrisContext).get(host.iconRef ?? '');
  if (imageUri) {
    return <ImageTile uri={imageUri} size={size} />;
  }
  const logo = LOGOS_BY_REF.get(host.iconRef ?? '');
  if (logo) {
    return <LogoTile logo={logo} size={size} />;
  }
  const { icon, color } = ICONS_BY_REF.get(host.iconRef ?? '') ?? DEFAULT_ICONS[host.protocol];
  return <IconTile icon={icon} color={color} size={size} />;
}

interface FolderIconProps {
  folder: Pick<Folder, 'iconRef' | 'color'>;
  size?: number;
}

/** Icons and logos take the folder's colour. */
export function FolderIcon({ folder, size = 22 }: FolderIconProps): ReactElement {
  const imageUri = use(ImageUrisContext).get(folder.iconRef ?? '');
  if (imageUri) {
    return <ImageTile uri={imageUri} size={size} />;
  }
  const logo = LOGOS_BY_REF.get(folder.iconRef ?? '');
  if (logo) {
    return <LogoTile logo={{ ...logo, color: folder.color }} size={size} />;
  }
  const Icon = ICONS_BY_REF.get(folder.iconRef ?? '')?.icon;
  if (Icon) {
    return <Icon size={size} color={folder.color} />;
  }
  return <FolderGlyph size={size} color={folder.color} fill={applyOpacity(folder.color, 0.22)} />;
}
