import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { requestHostEditor, requestImport } from '@/sessions/feature-prompts';
import { useAppContext } from '@/state/app-context';

/** The buttons of an empty state that has no hosts. */
export function FirstHostButtons({ addTitle }: { addTitle: string }): ReactElement {
  const context = useAppContext();
  return (
    <>
      <Button
        title={addTitle}
        icon={Plus}
        onPress={() => void requestHostEditor(context, { mode: 'new' })}
      />
      <Button
        title="Import from a file"
        variant="plain"
        icon={Import}
        onPress={() => void requestImport(context)}
      />
    </>
  );
}
