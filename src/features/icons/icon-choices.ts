import { BUILT_IN_ICONS } from '@/components/icons/built-in-icons';
import type { LogoCategory } from '@/components/icons/logo';
import { LOGOS } from '@/components/icons/logos';

export interface IconChoice {
  iconRef: string;
  title: string;
}

export interface IconGroup {
  title: string;
  choices: IconChoice[];
}

const LOGO_CATEGORIES: LogoCategory[] = ['System', 'Network', 'Cloud', 'Hardware'];

export const ICON_GROUPS: IconGroup[] = [
  {
    title: 'Built-in',
    choices: BUILT_IN_ICONS.map(({ name, title }) => ({ iconRef: `icon:${name}`, title })),
  },
  ...LOGO_CATEGORIES.map((category) => ({
    title: category,
    choices: LOGOS.filter((logo) => logo.category === category).map(({ slug, title }) => ({
      iconRef: `logo:${slug}`,
      title,
    })),
  })),
];

/** Keeps the choices whose title or group contains `query`, and drops the emptied groups. */
export function filterIconGroups(groups: IconGroup[], query: string): IconGroup[] {
  const text = query.trim().toLowerCase();
  return groups
    .map(({ title, choices }) => ({
      title,
      choices: choices.filter((choice) => `${title} ${choice.title}`.toLowerCase().includes(text)),
    }))
    .filter((group) => group.choices.length > 0);
}
