import { spawnExpo } from './expo-cli';

spawnExpo(['start', '--web', ...process.argv.slice(2)], 'inherit').on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 1;
});
