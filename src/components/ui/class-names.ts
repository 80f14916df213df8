import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const mergeTailwind = extendTailwindMerge({
  extend: { theme: { borderRadius: ['key', 'tile', 'button', 'card', 'sheet'] } },
  override: {
    classGroups: {
      'font-weight': [],
      'font-family': [{ font: ['normal', 'medium', 'semibold', 'bold', 'mono'] }],
    },
  },
});

/** Joins class names. Of two that set the same property, the later one wins. */
export function mergeClasses(...classValues: ClassValue[]): string {
  return mergeTailwind(clsx(classValues));
}
