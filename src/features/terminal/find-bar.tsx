import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Input } from '@/components/ui/text-field';
import { useBackHandler } from '@/components/ui/use-back-handler';
import { MAX_FIND_MATCHES, type FindResult, type FindStep } from '@/domain/terminal-messages';
import { useTheme } from '@/theme/theme-context';

interface FindBarProps {
  result: FindResult | null;
  isActive: boolean;
  onFind: (query: string, step: FindStep) => void;
  onFocus: () => void;
  onClose: () => void;
}

function formatResult({ index, count }: FindResult): string {
  if (count === 0) {
    return 'No matches';
  }
  const total = count >= MAX_FIND_MATCHES ? `${count}+` : `${count}`;
  return index < 0 ? total : `${index + 1} of ${total}`;
}

export function FindBar({
  result,
  isActive,
  onFind,
  onFocus,
  onClose,
}: FindBarProps): ReactElement {
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const shownResult = query === '' ? null : result;
  const hasMatches = shownResult !== null && shownResult.count > 0;
  useBackHandler(onClose, isActive);

  return (
    <View className="ml-1 mr-2 mt-2 flex-row flex-wrap items-center rounded-button border border-border bg-card pl-3">
      {/* Yoga ignores the basis of an only flexible child that both grows and shrinks. */}
      <View className="max-w-full grow basis-32 flex-row items-center">
        <Search size={16} color={colors.muted} />
        <Input
          role="searchbox"
          aria-label="Find in terminal"
          placeholder="Find"
          autoFocus
          returnKeyType="search"
          submitBehavior="submit"
          blurOnSubmit={false}
          className="mx-2 min-h-11 flex-1"
          value={query}
          onFocus={onFocus}
          onChangeText={(text) => {
            setQuery(text);
            onFind(text, 'first');
          }}
          onSubmitEditing={() => onFind(query, 'older')}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
        />
        {shownResult && (
          <Text
            variant="caption"
            tone="muted"
            aria-live="polite"
            numberOfLines={1}
            className="mr-2"
          >
            {formatResult(shownResult)}
          </Text>
        )}
      </View>
      {/* In a narrow pane the buttons wrap, so that the field keeps its width. */}
      <View className="ml-auto flex-row">
        <IconButton
          label="Previous match"
          icon={ChevronUp}
          disabled={!hasMatches}
          onPress={() => onFind(query, 'older')}
        />
        <IconButton
          label="Next match"
          icon={ChevronDown}
          disabled={!hasMatches}
          onPress={() => onFind(query, 'newer')}
        />
        <IconButton label="Close find" icon={X} iconSize={18} onPress={onClose} />
      </View>
    </View>
  );
}
