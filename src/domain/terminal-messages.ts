// The page bundles this file, and zod/mini keeps that bundle small.
import * as z from 'zod/mini';
import { isNamedKey } from './key-encoding';
import { PANE_SHORTCUTS, WORKSPACE_SHORTCUTS } from './terminal-shortcuts';

const MAX_CELL_COUNT = 2_000;
const OUTPUT_PREFIX = 'output:';
const STALE_OUTPUT_PREFIX = 'staleOutput:';

/** Find highlights and counts at most this many matches. */
export const MAX_FIND_MATCHES = 1_000;

const cellCountSchema = z.int().check(z.minimum(1), z.maximum(MAX_CELL_COUNT));
const sizeSchema = z.object({ columns: cellCountSchema, rows: cellCountSchema });
const flagSchema = z.optional(z.boolean());

const inputSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('key'),
    key: z.string().check(z.refine((key) => isNamedKey(key) || [...key].length === 1)),
    modifiers: z.object({ ctrl: flagSchema, alt: flagSchema, shift: flagSchema }),
  }),
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({ kind: z.literal('paste'), text: z.string() }),
]);

/** The selection's extent in the page, in points from its top left corner. */
const selectionAnchorSchema = z.object({
  centerX: z.number(),
  top: z.number(),
  bottom: z.number(),
  hasText: z.boolean(),
});

/** `index` is -1 when the current match is beyond the counted ones. */
const findResultSchema = z.object({ index: z.int(), count: z.int() });

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('resized'), size: sizeSchema }),
  /** The oldest unacknowledged `output` message has been parsed. */
  z.object({ type: z.literal('outputParsed') }),
  /** The numbers of the DEC private modes that are set. */
  z.object({ type: z.literal('modesChanged'), privateModes: z.array(z.int()) }),
  z.object({ type: z.literal('input'), input: inputSchema }),
  /** Bytes, in base64, that the emulator generated: answers to queries, mouse and focus reports. */
  z.object({ type: z.literal('reply'), data: z.base64() }),
  /** The user moved the keyboard focus to a page that is not active. */
  z.object({ type: z.literal('focused') }),
  /** The input field has focus, after a tap or `showKeyboard`, and accepts typing. */
  z.object({ type: z.literal('keyboardNeeded') }),
  z.object({
    type: z.literal('shortcut'),
    shortcut: z.enum([...WORKSPACE_SHORTCUTS, ...PANE_SHORTCUTS]),
  }),
  z.object({ type: z.literal('longPressed') }),
  z.object({ type: z.literal('selectionChanged'), anchor: z.nullable(selectionAnchorSchema) }),
  z.object({ type: z.literal('selectionText'), text: z.string() }),
  z.object({ type: z.literal('findResult'), result: findResultSchema }),
  z.object({ type: z.literal('pinched'), fontSize: z.int() }),
  z.object({
    type: z.literal('linkActivated'),
    url: z.string().check(z.regex(/^https?:\/\/[\x21-\x7e]+$/)),
  }),
]);

const pageColorsSchema = z.object({
  background: z.string(),
  foreground: z.string(),
  cursor: z.string(),
  /** Black, red, green, yellow, blue, magenta, cyan and white, then their bright forms. */
  ansi: z.array(z.string()),
});

const pageOptionsSchema = z.object({
  colors: pageColorsSchema,
  fontSize: z.int(),
  fontSizeRange: z.object({ min: z.int(), max: z.int() }),
  scrollbackLines: z.int(),
  optionAsMeta: z.boolean(),
});

const appMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('configure'), options: pageOptionsSchema }),
  z.object({ type: z.literal('setState'), isActive: z.boolean(), isOpen: z.boolean() }),
  /**
   * `data` is base64, which the sender may follow with spaces. Queries in stale output are not
   * answered: their sender no longer waits.
   */
  z.object({ type: z.literal('output'), data: z.string(), isStale: z.boolean() }),
  z.object({
    type: z.literal('find'),
    query: z.string(),
    step: z.enum(['first', 'older', 'newer']),
  }),
  z.object({
    type: z.enum([
      'ping',
      'showKeyboard',
      'hideKeyboard',
      /** Input that did not come from the page was sent to the shell. */
      'inputSent',
      'selectAll',
      'clearSelection',
      'readSelection',
      'endFind',
    ]),
  }),
]);

export type PageMessage = z.infer<typeof pageMessageSchema>;
export type AppMessage = z.infer<typeof appMessageSchema>;
export type PageColors = z.infer<typeof pageColorsSchema>;
export type PageOptions = z.infer<typeof pageOptionsSchema>;
export type SelectionAnchor = z.infer<typeof selectionAnchorSchema>;
export type FindResult = z.infer<typeof findResultSchema>;
export type FindStep = Extract<AppMessage, { type: 'find' }>['step'];

export const PRIVATE_MODES = {
  applicationCursor: 1,
  x10Mouse: 9,
  applicationKeypad: 66,
  clickMouse: 1000,
  dragMouse: 1002,
  motionMouse: 1003,
  focusReports: 1004,
  sgrMouse: 1006,
  alternateScreen: 1049,
  bracketedPaste: 2004,
} as const;

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** Returns null unless `json` is a valid message from the page to the app. */
export function parsePageMessage(json: string): PageMessage | null {
  return pageMessageSchema.safeParse(parseJson(json)).data ?? null;
}

/**
 * Formats a message from the app to the page as JSON, except `output`, which is a prefix and its
 * `data`: base64 needs no escaping, and JSON would scan all of it on each side.
 */
export function formatAppMessage(message: AppMessage): string {
  if (message.type === 'output') {
    return (message.isStale ? STALE_OUTPUT_PREFIX : OUTPUT_PREFIX) + message.data;
  }
  return JSON.stringify(message);
}

/** The inverse of `formatAppMessage`. Returns null unless `text` is a valid message. */
export function parseAppMessage(text: string): AppMessage | null {
  if (text.startsWith(OUTPUT_PREFIX)) {
    return { type: 'output', data: text.slice(OUTPUT_PREFIX.length).trimEnd(), isStale: false };
  }
  if (text.startsWith(STALE_OUTPUT_PREFIX)) {
    return {
      type: 'output',
      data: text.slice(STALE_OUTPUT_PREFIX.length).trimEnd(),
      isStale: true,
    };
  }
  return appMessageSchema.safeParse(parseJson(text)).data ?? null;
}
