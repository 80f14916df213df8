import Import from 'lucide-react-native/icons/import';
import type { ComponentProps, ReactElement } from 'react';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { TILE_COLORS } from '@/theme/tokens';
import { IMPORT_PROBLEM_TEXT, type ImportProblem } from './key-problem-text';

type ImportKeyFrameProps = Omit<ComponentProps<typeof Sheet>, 'title' | 'leading'> & {
  problem: ImportProblem | null;
};

/** The sheet that both steps of a key import are shown in. */
export function ImportKeyFrame({ problem, children, ...props }: ImportKeyFrameProps): ReactElement {
  return (
    <Sheet
      title="Import a key"
      leading={<IconTile icon={Import} color={TILE_COLORS.blue} size={48} />}
      {...props}
    >
      {problem && <Notice tone="destructive" {...IMPORT_PROBLEM_TEXT[problem]} />}
      {children}
    </Sheet>
  );
}
