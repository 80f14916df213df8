import { LinearGradient } from 'expo-linear-gradient';
import Monitor from 'lucide-react-native/icons/monitor';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { mergeClasses } from '@/components/ui/class-names';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/components/ui/use-layout';
import { formatCount } from '@/domain/count-text';
import type { Protocol } from '@/domain/host';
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

/** From this width the whole illustration fits beside the title. */
const WIDE_CARD_WIDTH = 470;
const TITLE_WIDTH = 196;

/** A narrow card has its illustration above the title if `canBeTall`, else beside it and cropped. */
function getCardGeometry(width: number, canBeTall: boolean) {
  if (width >= WIDE_CARD_WIDTH) {
    const illustrationWidth = Math.min(260, width - TITLE_WIDTH - 60);
    return {
      height: 232,
      padding: 24,
      illustration: { top: 32, right: 26, height: 168, width: illustrationWidth },
    };
  }
  if (canBeTall) {
    return {
      height: 244,
      padding: 24,
      illustration: { top: 24, right: 24, height: 132, width: 204 },
    };
  }
  const left = Math.max(TITLE_WIDTH, width - 148);
  return { height: 144, padding: 18, illustration: { top: 20, left, height: 104, width: 168 } };
}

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
  const { isCompact, isShort } = useLayout();
  const { height, padding, illustration } = getCardGeometry(width, !isCompact && !isShort);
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
      )}
      style={isReduced ? { width } : { width, minHeight: height, padding }}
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
