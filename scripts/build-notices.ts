// Collects the licences of everything that ships in the app, for Settings → Open-source notices.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { LicenceNotice } from '../src/domain/licence-notice';

const OUTPUT_PATH = 'src/generated/notices.json';

/** Development dependencies whose code or artwork a build script copies into the app. */
const EMBEDDED_PACKAGES = /^(@xterm\/|simple-icons$|@iconify-json\/devicon$)/;

/** Dependencies of shipped packages that run only during a build. */
const BUILD_TOOLS =
  /^(@babel\/(?!runtime)|@types\/|@jest\/|@testing-library\/|@expo\/(cli|config|dev|env|fingerprint|image-utils|local-build|metro(?!-runtime)|plist|prebuild|schema|spawn)|@react-native\/(codegen|community|gradle)|babel-|metro|jest-|expo-modules-autolinking|hermes-compiler|react-devtools|lightningcss|yargs|commander|comment-json|glob$|ws$)/;

const NATIVE_LIBRARIES = [
  { name: 'libssh2', licence: 'BSD-3-Clause', path: 'assets/licences/libssh2.txt' },
  { name: 'FreeRDP', licence: 'Apache-2.0', path: 'assets/licences/apache-2.0.txt' },
  { name: 'OpenSSL', licence: 'Apache-2.0', path: 'assets/licences/apache-2.0.txt' },
  // The dependencies of vcpkg's FreeRDP port.
  { name: 'cJSON', licence: 'MIT', path: 'assets/licences/cjson.txt' },
  { name: 'cpu_features', licence: 'Apache-2.0', path: 'assets/licences/apache-2.0.txt' },
  { name: 'zlib', licence: 'Zlib', path: 'assets/licences/zlib.txt' },
];

interface Manifest {
  name: string;
  author?: string | { name: string };
  license?: string;
  dependencies?: Record<string, string>;
  devDependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function readLicenceText(directory: string): string {
  return readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8').trim())
    .join('\n\n');
}

/** For a package that ships no licence file: its author and the standard terms of its licence. */
function createStandardText({ name, author, license = '' }: Manifest): string {
  const authorName = typeof author === 'object' ? author.name : author?.replace(/ [<(].*/, '');
  const terms = readFileSync(`assets/licences/${license.toLowerCase()}.txt`, 'utf8').trim();
  return `Copyright (c) ${authorName ?? `the authors of ${name}`}\n\n${terms}`;
}

function collectPackageNotices(): LicenceNotice[] {
  const { dependencies = {}, devDependencies = {} } = readManifest('.');
  const names = new Set([
    ...Object.keys(dependencies),
    ...Object.keys(devDependencies).filter((name) => EMBEDDED_PACKAGES.test(name)),
  ]);
  const notices: LicenceNotice[] = [];
  // A Set's iterator also visits the names that the loop adds.
  for (const name of names) {
    const directory = join('node_modules', name);
    if (BUILD_TOOLS.test(name) || !existsSync(directory)) {
      continue;
    }
    const manifest = readManifest(directory);
    const text = readLicenceText(directory) || createStandardText(manifest);
    notices.push({ name, licence: manifest.license ?? '', text });
    Object.keys(manifest.dependencies ?? {}).forEach((dependency) => names.add(dependency));
  }
  return notices.sort((first, second) => first.name.localeCompare(second.name));
}

/** Joins the lines of a paragraph, so that it wraps to the screen. List items and notices stay apart. */
function unwrapParagraphs(text: string): string {
  return text.replace(/(?<=.{55})\r?\n *(?!Copyright)(?=[A-Za-z"(])/g, ' ');
}

const notices = [
  ...NATIVE_LIBRARIES.map(({ path, ...fields }) => ({
    ...fields,
    text: readFileSync(path, 'utf8'),
  })),
  ...collectPackageNotices(),
].map((notice) => ({ ...notice, text: unwrapParagraphs(notice.text) }));
mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(notices));
