import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { settingsAtom } from '@/state/settings';
import { getTheme } from '@/theme/themes';

const LINE_HEIGHT_RATIO = 1.4;

/** Three lines in the terminal's theme and font size. */
export function TerminalPreview(): ReactElement {
  const { terminalThemeId, uiThemeId, terminalFontSize: fontSize } = useAtomValue(settingsAtom);
  const { background, foreground, cursor, ansi } = getTheme(terminalThemeId ?? uiThemeId).terminal;
  const [, red, green, , blue] = ansi;
  const textStyle = { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
  const prompt = [
    ['deploy@web-01', green],
    [':', foreground],
    ['~', blue],
    ['$ ', foreground],
  ];
  const lines = [
    [...prompt, ['ls /srv/app', foreground]],
    [
      ['config  logs  ', blue],
      ['deploy.sh  ', green],
      ['dump.sql.gz', red],
    ],
    [...prompt, ['█', cursor]],
  ];

  return (
    <View
      role="img"
      aria-label="Terminal preview"
      className="m-3 mt-1 rounded-tile border border-border p-3"
      style={{ backgroundColor: background }}
    >
      {lines.map((spans, lineIndex) => (
        <Text key={lineIndex} allowFontScaling={false} numberOfLines={1} style={textStyle}>
          {spans.map(([text, color]) => (
            <Text
              key={text}
              variant="mono"
              allowFontScaling={false}
              style={{ ...textStyle, color }}
            >
              {text}
            </Text>
          ))}
        </Text>
      ))}
    </View>
  );
}
