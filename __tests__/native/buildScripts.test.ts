import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { version } from '../../package.json';

const root = path.join(__dirname, '../..');
let folder: string;

beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'lagan-build-'));
});

afterEach(() => {
  rmSync(folder, { recursive: true });
});

function write(name: string, text: string) {
  writeFileSync(path.join(folder, name), text);
}

function runInFolder(script: string, shellVariables = {}) {
  return spawnSync('node', [path.join(root, 'scripts', script)], {
    cwd: folder,
    env: { ...process.env, ...shellVariables },
    encoding: 'utf8',
  });
}

function writeLicences(platform: string) {
  spawnSync('node', ['scripts/writeLicences.mjs', platform, folder], { cwd: root });
}

describe('the Maps key', () => {
  test('comes from .env', () => {
    write('.env', 'GOOGLE_MAPS_API_KEY=from-the-file');

    expect(runInFolder('printMapsKey.mjs').stdout).toBe('from-the-file');
  });

  test('is read from a copy of .env.example with no address filled in', () => {
    const example = readFileSync(path.join(root, '.env.example'), 'utf8');
    write('.env', example.replace('GOOGLE_MAPS_API_KEY=', 'GOOGLE_MAPS_API_KEY=from-the-copy'));

    expect(runInFolder('printMapsKey.mjs').stdout).toBe('from-the-copy');
  });

  test('does not come from the shell, which Metro and Xcode do not share', () => {
    const result = runInFolder('printMapsKey.mjs', { GOOGLE_MAPS_API_KEY: 'from-the-shell' });

    expect(result).toMatchObject({ status: 0, stdout: '' });
  });
});

describe('a release', () => {
  test('goes ahead with an https address', () => {
    write('.env', 'API_URL=https://api.lagan.test');

    expect(runInFolder('checkRelease.mjs').status).toBe(0);
  });

  test.each(['', 'http://api.lagan.test', 'api.lagan.test', 'https://'])(
    'stops at the address %p',
    address => {
      write('.env', `API_URL=${address}`);

      expect(runInFolder('checkRelease.mjs')).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('needs an https API_URL'),
      });
    },
  );

  test("has package.json's version in both of Xcode's configurations", () => {
    const project = readFileSync(path.join(root, 'ios/Lagan.xcodeproj/project.pbxproj'), 'utf8');

    expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
  });
});

describe('the licences cover the font and the 3D viewer', () => {
  const works = ['Inter', '@google/model-viewer', 'three', 'Draco', 'Basis Universal'];

  test('on Android', () => {
    writeLicences('android');

    const libraries = path.join(folder, 'config/libraries');
    const names = readdirSync(libraries).map(
      file => JSON.parse(readFileSync(path.join(libraries, file), 'utf8')).name,
    );
    expect(names).toEqual(expect.arrayContaining(works));
  });

  test('on iOS', () => {
    writeLicences('ios');

    const list = readFileSync(path.join(folder, 'license_plist.yml'), 'utf8');
    expect(works.filter(work => !list.includes(work))).toEqual([]);
  });
});
