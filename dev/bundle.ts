import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const root = process.cwd();
const foldersThatNeverShip = ['dev/', 'server/', 'node_modules/react-native-web/'];

const hermescFolder = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const hermesc = path.join(root, 'node_modules/hermes-compiler/hermesc', hermescFolder, 'hermesc');

function run(command: string, options: string[]): void {
  execFileSync(command, options, { stdio: 'inherit' });
}

function findStrayFiles(sourceMap: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  return sources
    .map(source => path.relative(root, source))
    .filter(file => foldersThatNeverShip.some(folder => file.startsWith(folder)));
}

function bundle(platform: 'android' | 'ios'): void {
  const folder = path.join('dist', platform);
  const script = path.join(folder, 'index.js');
  const sourceMap = path.join(folder, 'index.js.map');
  const bytecode = path.join(folder, 'index.hbc');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  run('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minifying to hermesc.
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  ]);

  const strayFiles = findStrayFiles(sourceMap);
  if (strayFiles.length > 0) {
    throw new Error(`The ${platform} bundle must not hold these files:\n${strayFiles.join('\n')}`);
  }

  run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, script]);
  console.log(`Compiled ${bytecode} (${(statSync(bytecode).size / 1e6).toFixed(1)} MB)`);
}

bundle('android');
bundle('ios');
