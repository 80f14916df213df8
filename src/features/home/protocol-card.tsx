import { LinearGradient } from 'expo-linear-gradient';
import Monitor from 'lucide-react-native/icons/monitor';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';
import { Text } from '@/components/ui/text';
import type { Protocol } from '@/domain/host';
import { formatCount } from '@/domain/count-text';
import { FLOATING_SHADOW } from '@/theme/tokens';
import { DesktopIllustration } from './desktop-illustration';
import { TerminalIllustration } from './terminal-illustration';

export const PROTOCOL_CARDS = {
  rdp: {
    title: 'Remote Desktop',
    hint: 'Control a Windows PC',
    hostNoun: 'Windows host',
    icon: Monitor,
    gradient: ['#2458d6', '#6a45d8'],
    Illustration: DesktopIllustration,
  },
  ssh: {
    title: 'SSH',
    hint: 'Open a shell on a server',
    hostNoun: 'server',
    icon: SquareTerminal,
    gradient: ['#0b7a68', '#135f94'],
    Illustration: TerminalIllustration,
  },
} as const;

/** From this width the whole illustration fits. A narrower card crops its right edge. */
const WIDE_CARD_WIDTH = 470;
const TITLE_WIDTH = 196;

interface ProtocolCardProps {
  protocol: Protocol;
  hostCount: number;
  width: number;
  isReduced: boolean;
  onPress: () => void;
}

export function ProtocolCard({
  protocol,
  hostCount,
  width,
  isReduced,
  onPress,
}: ProtocolCardProps): ReactElement {
  const { title, hint, hostNoun, icon: Icon, gradient, Illustration } = PROTOCOL_CARDS[protocol];
  const isWide = width >= WIDE_CARD_WIDTH;
  const height = isWide ? 232 : 144;
  const illustration = isWide
    ? { top: 32, right: 26, height: 168, width: Math.min(260, width - TITLE_WIDTH - 60) }
    : { top: 20, left: Math.max(TITLE_WIDTH, width - 148), height: 104, width: 168 };
  const isNarrow = width < TITLE_WIDTH + 40;

  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={onPress}
      className={mergeClasses(
        'overflow-hidden active:opacity-80',
        isReduced
          ? 'min-h-16 flex-row items-center gap-2.5 rounded-card p-3'
          : 'justify-between gap-3 rounded-3xl',
        !isReduced && (isWide ? 'p-6' : 'p-[18px]'),
      )}
      style={{ width, minHeight: isReduced ? undefined : height }}
    >
      <LinearGradient
        colors={gradient}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      {!isReduced && (
        <View
          aria-hidden
          className="absolute overflow-hidden rounded-button border border-white/20"
          style={[illustration, { boxShadow: FLOATING_SHADOW }]}
        >
          <Illustration height={illustration.height} />
        </View>
      )}
      <View
        className={mergeClasses(
          'items-center justify-center rounded-tile bg-white/20',
          isReduced ? 'h-9 w-9' : 'h-11 w-11',
        )}
      >
        <Icon size={isReduced ? 20 : 22} color="#ffffff" />
      </View>
      <View className="shrink">
        <Text
          variant={isReduced ? 'label' : 'title'}
          className={mergeClasses('text-white', isReduced && 'font-semibold')}
        >
          {title}
        </Text>
        {!(isReduced && isNarrow) && (
          <Text variant="footnote" className="text-white">
            {hostCount === 0 ? hint : formatCount(hostCount, hostNoun)}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
