const INDENT_WIDTH = 22;
/** Deeper rows share one indentation, so that their names still fit a narrow list. */
const MAX_INDENTED_DEPTH = 4;

export function getIndentation(depth: number): number {
  return Math.min(depth, MAX_INDENTED_DEPTH) * INDENT_WIDTH;
}
