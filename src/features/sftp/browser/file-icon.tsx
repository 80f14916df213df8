import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileCode from 'lucide-react-native/icons/file-code';
import FileImage from 'lucide-react-native/icons/file-image';
import FileKey from 'lucide-react-native/icons/file-key';
import FileTerminal from 'lucide-react-native/icons/file-terminal';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';
import type { IconComponent } from '@/components/ui/icon';
import type { FileEntry, FileType } from '@/domain/file-entry';
import { useTheme } from '@/theme/theme-context';

const TYPE_ICONS: Partial<Record<FileType, IconComponent>> = { directory: Folder, symlink: Link2 };

const NAME_ICONS: { pattern: RegExp; icon: IconComponent }[] = [
  { pattern: /\.part$/, icon: FileClock },
  { pattern: /\.(7z|bz2|deb|gz|iso|jar|rar|rpm|tar|tgz|xz|zip|zst)$/i, icon: FileArchive },
  { pattern: /\.(bash|bat|fish|ps1|sh|zsh)$/i, icon: FileTerminal },
  { pattern: /\.(cer|crt|csr|key|p12|pem|pfx|pub)$/i, icon: FileKey },
  { pattern: /\.(gif|heic|ico|jpe?g|png|svg|webp)$/i, icon: FileImage },
  { pattern: /\.(cfg|conf|html|ini|json|service|tf|toml|xml|ya?ml)$/i, icon: FileCode },
  { pattern: /\.(c|cpp|css|go|h|java|jsx?|php|py|rb|rs|sql|tsx?)$/i, icon: FileCode },
  { pattern: /\.(csv|env|log|md|pdf|txt)$/i, icon: FileText },
];

export function FileIcon({ name, type }: Pick<FileEntry, 'name' | 'type'>): ReactElement {
  const { colors } = useTheme();
  const Icon =
    TYPE_ICONS[type] ?? NAME_ICONS.find(({ pattern }) => pattern.test(name))?.icon ?? File;
  return <Icon size={20} color={type === 'directory' ? colors.primary : colors.muted} />;
}
