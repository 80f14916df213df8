import generatedLogos from '@/generated/logos.json';
import type { Logo } from './logo';

/** Written by scripts/build-logos.ts. */
export const LOGOS = generatedLogos as Logo[];
