// Renders the app icons from assets/logo.svg. Run it after changing the logo.
import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

const ICON_SIZE = 1024;
const logo = readFileSync('assets/logo.svg', 'utf8');
const square = logo.replace(/ rx="\d+"/, '');
// Android masks the outer third of an adaptive icon.
const padded = logo.replace('viewBox="0 0 48 48"', 'viewBox="-12 -12 72 72"');

const ICONS = {
  icon: square,
  'splash-icon': logo,
  'adaptive-icon-foreground': padded.replace(/<rect[^>]*>/, ''),
  'adaptive-icon-background': square.replace(/<path.*<\/g>/s, ''),
};

for (const [name, svg] of Object.entries(ICONS)) {
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: ICON_SIZE } }).render();
  writeFileSync(`assets/${name}.png`, image.asPng());
}
