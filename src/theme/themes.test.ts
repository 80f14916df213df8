import { parseHexColor } from './color';
import { getTheme, THEMES } from './themes';

const TEXT_ROLES = ['foreground', 'muted', 'primary', 'success', 'warning', 'destructive'];

function getLuminance(hexColor) {
  const [red, green, blue] = parseHexColor(hexColor).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** The colour that a class such as `bg-primary/10` paints over `surface`. */
function getTint(color: string, surface: string, opacity = 0.1): string {
  const surfaceChannels = parseHexColor(surface);
  const channels = parseHexColor(color).map((channel, index) =>
    Math.round(opacity * channel + (1 - opacity) * (surfaceChannels[index] ?? 0)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

describe.each(THEMES)('$name', ({ colors, colorScheme, terminal }) => {
  it.each(['background', 'card'])('reaches 4.5:1 with every text role on %s', (surface) => {
    const failingRoles = TEXT_ROLES.filter(
      (role) => getContrastRatio(colors[role], colors[surface]) < 4.5,
    );
    expect(failingRoles).toEqual([]);
  });

  it.each(['background', 'card'])(
    'reaches 4.5:1 with every text role on its own tint of %s',
    (surface) => {
      const failingRoles = TEXT_ROLES.filter(
        (role) =>
          role !== 'foreground' &&
          getContrastRatio(colors[role], getTint(colors[role], colors[surface])) < 4.5,
      );
      expect(failingRoles).toEqual([]);
    },
  );

  it.each(['background', 'card'])(
    'reaches 4.5:1 with muted on the primary tint of %s',
    (surface) => {
      const rowColor = getTint(colors.primary, colors[surface]);
      expect(getContrastRatio(colors.muted, rowColor)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('reaches 4.5:1 with muted on a selected Row', () => {
    const rowColor = getTint(colors.primary, colors.card, colorScheme === 'light' ? 0.15 : 0.1);
    expect(getContrastRatio(colors.muted, rowColor)).toBeGreaterThanOrEqual(4.5);
  });

  it('reaches 4.5:1 with onPrimary on primary', () => {
    expect(getContrastRatio(colors.onPrimary, colors.primary)).toBeGreaterThanOrEqual(4.5);
  });

  it('reaches 4.5:1 with foreground on raised', () => {
    expect(getContrastRatio(colors.foreground, colors.raised)).toBeGreaterThanOrEqual(4.5);
  });

  it('reaches 4.5:1 in the terminal', () => {
    expect(getContrastRatio(terminal.foreground, terminal.background)).toBeGreaterThanOrEqual(4.5);
  });

  it('reaches 3:1 with ANSI yellow in the terminal', () => {
    const [, , , yellow] = terminal.ansi;
    expect(getContrastRatio(yellow, terminal.background)).toBeGreaterThanOrEqual(3);
  });
});

describe('THEMES', () => {
  it('has 13 distinct ids', () => {
    expect(new Set(THEMES.map((theme) => theme.id)).size).toBe(13);
  });
});

describe('getTheme', () => {
  it('returns Fairlead Dark for an unknown id', () => {
    expect(getTheme('unknown').id).toBe('fairlead-dark');
  });
});
