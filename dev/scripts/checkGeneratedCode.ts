import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { checkGoInstalled } from '../stack/prerequisites';
import { runScript } from './runScript';

const OUTPUT_DIRECTORIES = ['server', 'src/store/api'];

function readOutputFiles(): Map<string, string> {
  const filePaths = execFileSync(
    'git',
    ['ls-files', '-z', '--cached', '--others', '--exclude-standard', ...OUTPUT_DIRECTORIES],
    { encoding: 'utf8' },
  ).split('\0');
  return new Map(
    filePaths.filter(existsSync).map(filePath => [filePath, readFileSync(filePath, 'utf8')]),
  );
}

// Compares with the working tree, not with HEAD, so that uncommitted but current output passes.
runScript(async () => {
  checkGoInstalled();
  const previousFiles = readOutputFiles();
  execFileSync('npm', ['run', '--silent', 'generate'], { stdio: 'inherit' });
  const stalePaths = [...readOutputFiles()]
    .filter(([filePath, content]) => previousFiles.get(filePath) !== content)
    .map(([filePath]) => filePath);
  if (stalePaths.length > 0) {
    throw new Error(`Generated code was stale and has been regenerated: ${stalePaths.join(', ')}`);
  }
});
