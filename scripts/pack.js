// Usage: npm run pack
// Packs the server, with core and the built web app inside it, into a tarball that installs anywhere.
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT, npmCommand, readJson, run, stop } from './run.js';
import { WEB_BUILD } from './web-build.js';

const stage = mkdtempSync(path.join(tmpdir(), 'hereabouts-pack-'));
const BUNDLED_CORE = 'node_modules/@hereabouts/core';

const copy = (from, to) =>
  cpSync(path.resolve(ROOT, from), path.join(stage, to), {
    recursive: true,
    filter: (file) => path.basename(file) !== '__tests__',
  });
const writeManifest = (folder, manifest) =>
  writeFileSync(path.join(stage, folder, 'package.json'), JSON.stringify(manifest, null, 2));

copy('server/bin', 'bin');
copy('server/src', 'src');
copy('core/src', `${BUNDLED_CORE}/src`);
copy(WEB_BUILD, 'web');
copy('docs/running-a-city.md', 'docs/running-a-city.md');

// An install from a tarball reads no lock file, so each dependency is named at the version that was tested.
const { packages: locked } = readJson('package-lock.json');
const pinned = (workspace, dependencies) =>
  Object.fromEntries(
    Object.entries(dependencies).map(([name, range]) => {
      const { version } = locked[`${workspace}/node_modules/${name}`] ?? locked[`node_modules/${name}`];
      return [name, version ?? range];
    }),
  );

// npm expects a bundled package to bring its dependencies along, so core's are listed as the server's.
const { dependencies: coreNeeds, ...core } = readJson('core/package.json');
const { devDependencies, ...server } = readJson('server/package.json');
writeManifest(BUNDLED_CORE, core);
writeManifest('.', {
  ...server,
  bin: { hereabouts: 'bin/start.js', 'hereabouts-admin': 'bin/admin.js', 'hereabouts-demo': 'bin/demo.js' },
  dependencies: { ...pinned('core', coreNeeds), ...pinned('server', server.dependencies) },
  bundleDependencies: [core.name],
});

const packed = run(...npmCommand('pack', '--loglevel=error', stage));
rmSync(stage, { recursive: true });
if (!packed) stop('The server could not be packed.');
