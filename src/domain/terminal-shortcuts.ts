/** Shortcuts that the workspace handles. */
export const WORKSPACE_SHORTCUTS = [
  'newTab',
  'closePane',
  'nextTab',
  'previousTab',
  'splitVertically',
  'splitHorizontally',
  'nextPane',
  'previousPane',
  'toggleMaximize',
] as const;

/** Shortcuts that a terminal pane handles itself. */
export const PANE_SHORTCUTS = [
  'find',
  'copy',
  'paste',
  'selectAll',
  'increaseFontSize',
  'decreaseFontSize',
  'resetFontSize',
] as const;

export type WorkspaceShortcut = (typeof WORKSPACE_SHORTCUTS)[number];
export type Shortcut = WorkspaceShortcut | (typeof PANE_SHORTCUTS)[number];

export interface KeyChord {
  key: string;
  ctrlKey: boolean;
  altKey: boolean;
  shiftKey: boolean;
  metaKey: boolean;
}

/** By lower-case `key`, with Cmd or with Ctrl+Shift. */
const COMMON_SHORTCUTS = new Map<string, Shortcut>([
  ['t', 'newTab'],
  ['w', 'closePane'],
  ['d', 'splitVertically'],
  ['e', 'splitHorizontally'],
  ['enter', 'toggleMaximize'],
  ['f', 'find'],
  ['c', 'copy'],
  ['v', 'paste'],
  ['a', 'selectAll'],
]);

const COMMAND_SHORTCUTS = new Map<string, Shortcut>([
  [']', 'nextPane'],
  ['[', 'previousPane'],
]);

const COMMAND_SHIFT_SHORTCUTS = new Map<string, Shortcut>([
  ['d', 'splitHorizontally'],
  [']', 'nextTab'],
  ['}', 'nextTab'],
  ['[', 'previousTab'],
  ['{', 'previousTab'],
]);

const CONTROL_SHIFT_SHORTCUTS = new Map<string, Shortcut>([
  ['}', 'nextPane'],
  ['{', 'previousPane'],
]);

/** With Cmd or Ctrl. Ctrl+Shift+- gives `_`, which stays the shell's undo key. */
const FONT_SIZE_SHORTCUTS = new Map<string, Shortcut>([
  ['=', 'increaseFontSize'],
  ['+', 'increaseFontSize'],
  ['-', 'decreaseFontSize'],
  ['0', 'resetFontSize'],
]);

/** Returns null for a chord that belongs to the remote program, such as Ctrl with a letter. */
export function findShortcut(chord: KeyChord): Shortcut | null {
  const { ctrlKey, altKey, shiftKey, metaKey } = chord;
  const key = chord.key.toLowerCase();
  if (altKey || ctrlKey === metaKey) {
    return null;
  }
  if (ctrlKey && key === 'tab') {
    return shiftKey ? 'previousTab' : 'nextTab';
  }
  const commandTable = shiftKey ? COMMAND_SHIFT_SHORTCUTS : COMMAND_SHORTCUTS;
  const controlTables = shiftKey ? [CONTROL_SHIFT_SHORTCUTS, COMMON_SHORTCUTS] : [];
  const tables = metaKey ? [commandTable, COMMON_SHORTCUTS] : controlTables;
  return [...tables, FONT_SIZE_SHORTCUTS].find((table) => table.has(key))?.get(key) ?? null;
}
