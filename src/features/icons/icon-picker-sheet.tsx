import { useAtomValue } from 'jotai';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { SearchField } from '@/components/ui/search-field';
import { useAppContext } from '@/state/app-context';
import { imageUrisAtom, pickCustomImage } from '@/state/custom-images';
import { filterIconGroups, ICON_GROUPS } from './icon-choices';
import { IconGrid } from './icon-grid';

const IMAGE_PROBLEMS = {
  cancelled: null,
  tooLarge: 'That image is over 20 MB. Choose a smaller one.',
  unreadable: 'That file isn’t an image Fairlead can read. Choose a PNG, JPEG or HEIC file.',
  notStored: 'Couldn’t save the image. Free some space on this device and try again.',
};

interface IconPickerSheetProps {
  iconRef: string | null;
  /** Draws a choice as it will look on the host or folder. */
  renderIcon: (iconRef: string) => ReactElement;
  /** Called before `onClose`. Null selects the default icon. */
  onSelect: (iconRef: string | null) => void;
  onClose: () => void;
}

export function IconPickerSheet({
  iconRef,
  renderIcon,
  onSelect,
  onClose,
}: IconPickerSheetProps): ReactElement {
  const context = useAppContext();
  const [query, setQuery] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const imageChoices = [...useAtomValue(imageUrisAtom).keys()].map((imageRef, index) => ({
    iconRef: imageRef,
    title: `Image ${index + 1}`,
  }));

  function selectIcon(selectedRef: string | null): void {
    onSelect(selectedRef);
    onClose();
  }

  async function pickImage(): Promise<void> {
    setIsPicking(true);
    const result = await pickCustomImage(context);
    setIsPicking(false);
    if (result.status === 'stored') {
      selectIcon(result.iconRef);
    } else {
      setProblem(IMAGE_PROBLEMS[result.status]);
    }
  }

  const imageButton = (
    <Button
      title="Your image"
      icon={ImagePlus}
      variant="tinted"
      size="small"
      isBusy={isPicking}
      onPress={() => void pickImage()}
    />
  );
  const header = (
    <View className="pt-1">
      <ButtonRow>
        {imageButton}
        <Button
          title="Use default"
          variant="secondary"
          size="small"
          onPress={() => selectIcon(null)}
        />
      </ButtonRow>
    </View>
  );

  return (
    <EditorSheet title="Icon" isScrollable={false} onClose={onClose}>
      <View className="gap-3 px-4 pb-2">
        <SearchField placeholder="Search icons and logos" value={query} onChangeText={setQuery} />
        {problem !== null && <Notice tone="destructive" message={problem} />}
      </View>
      <IconGrid
        groups={filterIconGroups(
          [{ title: 'Your images', choices: imageChoices }, ...ICON_GROUPS],
          query,
        )}
        currentIconRef={iconRef}
        renderIcon={renderIcon}
        header={query === '' ? header : null}
        emptyState={
          <EmptyState
            icon={SearchX}
            title="No icons found"
            message="Try another name, or use your own image."
          >
            {imageButton}
          </EmptyState>
        }
        onSelect={selectIcon}
      />
    </EditorSheet>
  );
}
