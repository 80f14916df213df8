// Bundles the page, its styles and its fonts into one HTML string: dist/page.json.
import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const outputDirectory = path.join(__dirname, 'dist');

function bundleFile(fileName: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'src', fileName)],
    bundle: true,
    minify: true,
    write: false,
    // The oldest WebViews of the systems that the app supports.
    target: ['safari16.4', 'chrome100'],
    loader: { '.ttf': 'dataurl' },
  });
  return outputFiles.map((file) => file.text).join('');
}

const script = bundleFile('main.ts');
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
<style>${bundleFile('page.css')}</style>
</head>
<body><script>${script}</script></body>
</html>`;

mkdirSync(outputDirectory, { recursive: true });
writeFileSync(path.join(outputDirectory, 'page.json'), JSON.stringify({ html }));
