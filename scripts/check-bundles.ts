// Fails when a production bundle contains a module from dev/, test/ or bench/.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FORBIDDEN_SOURCE = /^\/?(dev|test|bench)\/|^(?!.*node_modules).*\.(test|fake)\.tsx?$/;

for (const platform of ['ios', 'android']) {
  const directory = join('dist/_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources,
    );
  if (!sources.some((source) => source.endsWith('src/root.tsx'))) {
    throw new Error(`the source maps in ${directory} do not list src/root.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
