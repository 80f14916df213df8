import type { FileSide } from '@/domain/file-entry';
import type { SortKey } from '@/domain/file-listing';

export const SORT_TITLES: Record<SortKey, string> = {
  name: 'Name',
  size: 'Size',
  modifiedAt: 'Modified',
};

const ROW_HEIGHTS = { oneLine: 48, twoLines: 52 };
const COLUMN_WIDTHS = { mode: 96, size: 72, modifiedAt: 108 };
/** The narrowest panes that leave about 200 points for the name. */
const MIN_PANE_WIDTHS = { details: 440, mode: 560 };

/** A column that is not shown has width 0. */
export interface Columns extends Record<keyof typeof COLUMN_WIDTHS, number> {
  /** False moves the size and the date to a second line under the name. */
  hasDetailColumns: boolean;
  rowHeight: number;
}

export function computeColumns(paneWidth: number, fontScale: number, side: FileSide): Columns {
  const hasDetailColumns = paneWidth >= MIN_PANE_WIDTHS.details * fontScale;
  const hasModeColumn = side === 'remote' && paneWidth >= MIN_PANE_WIDTHS.mode * fontScale;
  const rowHeight = hasDetailColumns ? ROW_HEIGHTS.oneLine : ROW_HEIGHTS.twoLines;
  return {
    hasDetailColumns,
    rowHeight: Math.round(rowHeight * Math.max(fontScale, 1)),
    mode: hasModeColumn ? COLUMN_WIDTHS.mode * fontScale : 0,
    size: hasDetailColumns ? COLUMN_WIDTHS.size * fontScale : 0,
    modifiedAt: hasDetailColumns ? COLUMN_WIDTHS.modifiedAt * fontScale : 0,
  };
}
