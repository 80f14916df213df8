import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme/theme-context';
import { mergeClasses } from './class-names';
import { IconButton } from './icon-button';
import { Input, type InputProps } from './text-field';

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  placeholder = 'Search',
  className,
  ...props
}: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className={mergeClasses(
        'min-h-11 flex-row items-center gap-2 rounded-button bg-card pl-3',
        className,
      )}
    >
      <Search size={18} color={colors.muted} />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        returnKeyType="search"
        className="min-h-11 flex-1"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          label="Clear"
          icon={CircleX}
          iconSize={18}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
