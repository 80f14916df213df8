import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useLoopProgress } from './use-loop-progress';

const LOOP_DURATION_MS = 9_000;
const BACKGROUND = '#08252c';
const [GREEN, WHITE, GREY, BLUE] = ['#8fce7b', '#e4e7ed', '#7f979d', '#61afef'];
/** The advance of a JetBrains Mono character, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

interface Line {
  spans: [text: string, color: string][];
  /** The loop's progress at which the first and the last character appear. */
  range: [number, number];
}

// prettier-ignore
const LINES: Line[] = [
  { spans: [['$ ', GREEN], ['ssh web-01', WHITE]], range: [0, 0.14] },
  { spans: [['via bastion ', GREY], ['ok', GREEN]], range: [0.19, 0.2] },
  { spans: [['$ ', GREEN], ['uptime', WHITE]], range: [0.25, 0.35] },
  { spans: [['up 41 days', WHITE]], range: [0.39, 0.4] },
  { spans: [['$ ', GREEN], ['█', BLUE]], range: [0.42, 0.43] },
];

/** A command that types itself. `height` scales the drawing. */
export function TerminalIllustration({ height }: { height: number }): ReactElement {
  const progress = useLoopProgress(LOOP_DURATION_MS);
  const fontSize = Math.min(15, Math.floor(height / 9.5));
  return (
    <View className="flex-1 justify-evenly px-3.5 py-2" style={{ backgroundColor: BACKGROUND }}>
      {LINES.map((line, index) => (
        <TypedLine key={index} {...line} fontSize={fontSize} progress={progress} />
      ))}
    </View>
  );
}

function TypedLine({
  spans,
  range,
  fontSize,
  progress,
}: Line & { fontSize: number; progress: SharedValue<number> }): ReactElement {
  const characterCount = spans.reduce((count, [text]) => count + text.length, 0);
  // A cover in the background colour slides off the text, so no frame needs a layout.
  const coverStyle = useAnimatedStyle(() => {
    const visibleCount = interpolate(progress.get(), range, [0, characterCount + 1], 'clamp');
    const translateX = Math.floor(visibleCount) * fontSize * CHARACTER_WIDTH_RATIO;
    return { transform: [{ translateX }] };
  });

  return (
    <View>
      <Text allowFontScaling={false} numberOfLines={1} className="font-mono" style={{ fontSize }}>
        {spans.map(([text, color]) => (
          <Text key={text} style={{ color }}>
            {text}
          </Text>
        ))}
      </Text>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: BACKGROUND }, coverStyle]}
      />
    </View>
  );
}
