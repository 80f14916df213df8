// Bundles the page, its styles and its fonts into one HTML string: dist/page.json.
import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const outputDirectory = path.join(__dirname, 'dist');

const { outputFiles } = buildSync({
  entryPoints: [path.join(__dirname, 'src/main.ts')],
  outdir: outputDirectory,
  bundle: true,
  minify: true,
  write: false,
  target: ['ios16.4', 'chrome100'],
  loader: { '.ttf': 'dataurl' },
});

function getOutputText(extension: string): string {
  const outputFile = outputFiles.find((file) => file.path.endsWith(extension));
  if (!outputFile) {
    throw new Error(`esbuild produced no ${extension} file`);
  }
  return outputFile.text;
}

const script = getOutputText('.js');
const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  // xterm.js creates style elements at run time.
  "style-src 'unsafe-inline'",
  'font-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>Terminal</title>
<style>${getOutputText('.css')}</style>
</head>
<body><script>${script}</script></body>
</html>`;

mkdirSync(outputDirectory, { recursive: true });
writeFileSync(path.join(outputDirectory, 'page.json'), JSON.stringify({ html }));
