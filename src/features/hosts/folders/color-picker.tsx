import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { FOLDER_COLORS } from '@/domain/folder-form';

/** Reaches 3:1 on every colour of `FOLDER_COLORS`. */
const TICK_COLOR = '#10151d';

interface ColorPickerProps {
  value: string;
  onValueChange: (color: string) => void;
}

export function ColorPicker({ value, onValueChange }: ColorPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Colour" className="flex-row flex-wrap p-2">
      {Object.entries(FOLDER_COLORS).map(([name, color]) => (
        <Pressable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={color === value}
          onPress={() => onValueChange(color)}
          className="h-12 w-1/5 items-center justify-center active:opacity-70"
        >
          <View
            className="h-[34px] w-[34px] items-center justify-center rounded-full"
            style={{ backgroundColor: color }}
          >
            {color === value && <Check size={18} strokeWidth={3} color={TICK_COLOR} />}
          </View>
        </Pressable>
      ))}
    </View>
  );
}
