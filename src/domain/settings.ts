import { z } from 'zod';
import { DEFAULT_SORT_ORDER, listingOptionsSchema } from './file-listing';

export const FONT_SIZE_RANGE = { min: 9, max: 24 } as const;
export const SCROLLBACK_RANGE = { min: 1_000, max: 50_000 } as const;

/** The lock's settings are not here: they are stored in the keychain. */
export const settingsSchema = z.object({
  uiThemeId: z.string(),
  /** Null matches the interface theme. */
  terminalThemeId: z.string().nullable(),
  homeReduced: z.boolean(),
  terminalFontSize: z.number().int().min(FONT_SIZE_RANGE.min).max(FONT_SIZE_RANGE.max),
  scrollbackLines: z.number().int().min(SCROLLBACK_RANGE.min).max(SCROLLBACK_RANGE.max),
  optionAsMeta: z.boolean(),
  keepScreenAwake: z.boolean(),
  localListingOptions: listingOptionsSchema,
  remoteListingOptions: listingOptionsSchema,
  rdpPointerMode: z.enum(['touch', 'trackpad']),
  rdpGuideDismissed: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(colorScheme: 'dark' | 'light'): Settings {
  return {
    uiThemeId: `fairlead-${colorScheme}`,
    terminalThemeId: null,
    homeReduced: false,
    terminalFontSize: 13,
    scrollbackLines: 10_000,
    optionAsMeta: false,
    keepScreenAwake: false,
    localListingOptions: { sortOrder: DEFAULT_SORT_ORDER, showsHidden: false },
    remoteListingOptions: { sortOrder: DEFAULT_SORT_ORDER, showsHidden: false },
    rdpPointerMode: 'touch',
    rdpGuideDismissed: false,
  };
}
