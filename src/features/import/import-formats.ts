import Archive from 'lucide-react-native/icons/archive';
import Monitor from 'lucide-react-native/icons/monitor';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Table from 'lucide-react-native/icons/table';
import type { IconComponent } from '@/components/ui/icon';
import type { ImportFile } from '@/state/read-import';
import { TILE_COLORS } from '@/theme/tokens';

interface ImportFormat {
  title: string;
  hint: string;
  icon: IconComponent;
  color: string;
}

export const IMPORT_FORMATS: Record<ImportFile['format'], ImportFormat> = {
  sshConfig: {
    title: 'OpenSSH config',
    hint: 'With jump hosts',
    icon: SquareTerminal,
    color: TILE_COLORS.slate,
  },
  csv: {
    title: 'Spreadsheet',
    hint: 'CSV, with folders',
    icon: Table,
    color: TILE_COLORS.green,
  },
  rdp: {
    title: 'Remote Desktop',
    hint: 'An .rdp file',
    icon: Monitor,
    color: TILE_COLORS.blue,
  },
  backup: {
    title: 'Fairlead backup',
    hint: 'From any device',
    icon: Archive,
    color: TILE_COLORS.purple,
  },
};
