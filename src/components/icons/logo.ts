export type LogoCategory = 'System' | 'Network' | 'Cloud' | 'Hardware';

/** A brand mark, drawn in one colour on a tile. */
export interface Logo {
  slug: string;
  title: string;
  category: LogoCategory;
  /** The brand's colour, as `#rrggbb`. */
  color: string;
  viewBoxSize: number;
  paths: string[];
  /** The SPDX id of the mark's own licence, where it differs from its icon set's. */
  licence: string | null;
}
