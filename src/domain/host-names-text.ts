import { getHostName, type Host } from './host';
import { sortByName } from './names';

const MAX_LISTED_NAME_COUNT = 8;

/** Formats `db, web and 3 more`, in natural order. */
export function formatHostNames(hosts: readonly Host[]): string {
  const names = sortByName(hosts, getHostName).slice(0, MAX_LISTED_NAME_COUNT).map(getHostName);
  if (hosts.length > names.length) {
    names.push(`${hosts.length - names.length} more`);
  }
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');
}
