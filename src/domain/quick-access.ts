import dayjs from 'dayjs';
import { getHostName, type Host } from './host';
import { sortByName } from './names';

const QUICK_ACCESS_LIMIT = 8;

/** Returns pinned hosts by name, then used hosts with the latest first. */
export function listQuickAccessHosts(hosts: ReadonlyMap<string, Host>): Host[] {
  const allHosts = [...hosts.values()];
  const pinnedHosts = sortByName(
    allHosts.filter((host) => host.pinned),
    getHostName,
  );
  const recentHosts = allHosts
    .flatMap((host) =>
      host.lastUsedAt && !host.pinned ? [{ host, time: Date.parse(host.lastUsedAt) }] : [],
    )
    .sort((first, second) => second.time - first.time)
    .map(({ host }) => host);
  return [...pinnedHosts, ...recentHosts].slice(0, QUICK_ACCESS_LIMIT);
}

/** What Home lists until a host is pinned or used: the latest additions, by name. */
export function listNewestHosts(hosts: ReadonlyMap<string, Host>): Host[] {
  const newestHosts = Array.from(hosts.values(), (host) => ({
    host,
    time: Date.parse(host.createdAt),
  }))
    .sort((first, second) => second.time - first.time)
    .slice(0, QUICK_ACCESS_LIMIT)
    .map(({ host }) => host);
  return sortByName(newestHosts, getHostName);
}

export function formatLastUsed(lastUsedAt: string, now: Date): string {
  const time = dayjs(lastUsedAt);
  const minuteCount = dayjs(now).diff(time, 'minute');
  const dayCount = dayjs(now).startOf('day').diff(time.startOf('day'), 'day');
  if (minuteCount < 60) {
    return minuteCount < 1 ? 'Just now' : `${minuteCount} min ago`;
  }
  if (dayCount === 0) {
    return `${Math.floor(minuteCount / 60)} h ago`;
  }
  if (dayCount < 7) {
    return dayCount === 1 ? 'Yesterday' : time.format('dddd');
  }
  return time.format(time.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}
