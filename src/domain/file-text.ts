import dayjs from 'dayjs';

/** Decimal units, as in the Files app of both platforms. */
const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB', 'PB'] as const;

function getUnitIndex(byteCount: number): number {
  // From 999.5 on, rounding would give four digits.
  const index = BYTE_UNITS.findIndex((_unit, exponent) => byteCount / 1000 ** exponent < 999.5);
  return index === -1 ? BYTE_UNITS.length - 1 : index;
}

function scaleByteCount(byteCount: number, unitIndex: number): number {
  const value = byteCount / 1000 ** unitIndex;
  return Number(value.toFixed(unitIndex >= 2 && value < 100 ? 1 : 0));
}

/** Formats `512 B`, `4 KB`, `48.2 MB` or `310 MB`. */
export function formatByteCount(byteCount: number): string {
  const unitIndex = getUnitIndex(byteCount);
  return `${scaleByteCount(byteCount, unitIndex)} ${BYTE_UNITS[unitIndex]}`;
}

/** Formats `192 of 310 MB`, with both counts in the unit of `bytesTotal`. */
export function formatByteProgress(bytesDone: number, bytesTotal: number): string {
  return `${scaleByteCount(bytesDone, getUnitIndex(bytesTotal))} of ${formatByteCount(bytesTotal)}`;
}

/** Formats `Today 09:36`, `Yesterday`, `8 Jan 16:44` or, after six months, `8 Jan 2025`. */
export function formatModifiedAt(modifiedAt: number, now: number = Date.now()): string {
  const date = dayjs(modifiedAt);
  const today = dayjs(now);
  if (date.isSame(today, 'day')) {
    return `Today ${date.format('HH:mm')}`;
  }
  if (date.isSame(today.subtract(1, 'day'), 'day')) {
    return 'Yesterday';
  }
  const isRecent = date.isBefore(today) && date.isAfter(today.subtract(6, 'month'));
  return date.format(isRecent ? 'D MMM HH:mm' : 'D MMM YYYY');
}

export function formatFullDate(timestamp: number): string {
  return dayjs(timestamp).format('D MMM YYYY, HH:mm');
}

/** Joins the parts that exist with middle dots. */
export function joinDetails(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
