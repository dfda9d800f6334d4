import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { getPackageBinary, REPOSITORY_DIRECTORY } from '../stack/paths';
import { runScript } from './runScript';

const DEV_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev', path.sep);
const HERMES_COMPILER = path.join(
  REPOSITORY_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

// A release bundle requires a server address. This reserved domain serves for a build check.
const API_URL = process.env.GEARPROOF_API_URL ?? 'https://gearproof.example';

function checkNoDevSources(sourceMapPath: string) {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devSources = sources.filter(source =>
    path.resolve(REPOSITORY_DIRECTORY, source).startsWith(DEV_DIRECTORY),
  );
  if (devSources.length > 0) {
    throw new Error(`The release bundle contains files from dev/: ${devSources.join(', ')}`);
  }
}

function buildBundle(platform: 'android' | 'ios') {
  const outputDirectory = path.join(REPOSITORY_DIRECTORY, 'build/bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const bundleOptions = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': 'index.js',
    '--bundle-output': bundlePath,
    '--sourcemap-output': sourceMapPath,
    '--assets-dest': outputDirectory,
  };
  execFileSync(
    getPackageBinary('react-native'),
    ['bundle', ...Object.entries(bundleOptions).flat()],
    { stdio: 'inherit', env: { ...process.env, GEARPROOF_API_URL: API_URL } },
  );
  checkNoDevSources(sourceMapPath);
  execFileSync(HERMES_COMPILER, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  const sizeInMegabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${bytecodePath} (${sizeInMegabytes} MB, server ${API_URL})`);
}

runScript(async () => {
  buildBundle('android');
  buildBundle('ios');
});
