import dayjs from 'dayjs';

/** `14 Nov 2026` */
export function formatDate(timestamp: string): string {
  return dayjs(timestamp).format('D MMM YYYY');
}
