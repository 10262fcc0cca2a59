import assert from 'node:assert/strict';
import { mkdtemp, readFile, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { exportWithExpo } from '../../dev/expo.js';

const MAX_BYTES = 5_500_000;

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle is under 5.5 MB, with the real device services and nothing from dev/`, async (t) => {
    const folder = await mkdtemp(join(tmpdir(), 'hereabouts-bundle-'));
    t.after(() => rm(folder, { recursive: true }));
    await exportWithExpo('.', [
      '--platform',
      platform,
      '--source-maps',
      '--output-dir',
      folder,
      ...bytecode,
    ]);

    const map = (await readdir(folder, { recursive: true })).find((file) => file.endsWith('.map'));
    const { size } = await stat(join(folder, map.replace(/\.map$/, '')));
    t.diagnostic(`${(size / 1e6).toFixed(2)} MB`);
    assert.ok(size < MAX_BYTES, `${size} bytes`);

    const { sources } = JSON.parse(await readFile(join(folder, map), 'utf8'));
    const ours = sources.filter((source) => !source.includes('node_modules'));
    assert.ok(ours.includes('/services/device/secureStore.js'));
    assert.deepEqual(
      ours.filter((source) => /^\/(dev|test|admin|server|services\/browser)\//.test(source)),
      [],
    );
  });
}
