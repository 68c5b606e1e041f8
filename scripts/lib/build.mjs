import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { installDependencies } from './install.mjs';
import { exclusively } from './lock.mjs';
import { ROOT, run, say } from './shell.mjs';

const NOT_SHIPPED = /\.test\.tsx?$|[\\/]testing[\\/]/;
const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|webmanifest)$/;
const ENCODINGS = { br: promisify(brotliCompress), gz: promisify(gzip) };

function filesIn(path) {
  const facts = statSync(join(ROOT, path), { throwIfNoEntry: false });
  if (!facts?.isDirectory()) return facts ? [path] : [];
  return readdirSync(join(ROOT, path)).flatMap((name) => filesIn(join(path, name)));
}

function digestOf(paths, settings = '') {
  const hash = createHash('sha256').update(settings);
  for (const file of paths.flatMap(filesIn).sort()) {
    if (!NOT_SHIPPED.test(file)) hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  return hash.digest('hex').slice(0, 16);
}

/** esbuild leaves out zod's unused parts, such as its translations, only under this form of import. */
const LEAN_ZOD = {
  name: 'lean-zod',
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.ts$/ }, ({ path }) => ({
      loader: 'ts',
      contents: readFileSync(path, 'utf8').replace(
        /import \{ z(, type \w+)* \} from 'zod'/,
        "import * as z from 'zod'",
      ),
    })),
};

async function bundleServer(digest) {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['cli/main.ts', ...filesIn('relay/workers')].map((file) => ({ in: file, out: parse(file).name })),
    outdir: 'dist/server',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // Every thread loads zod, and the whole of it takes 10 MB each time.
    external: Object.keys(dependencies).filter((name) => name !== 'zod'),
    plugins: [LEAN_ZOD],
    define: { 'process.env.LIVE_F1_BUILD_ID': JSON.stringify(digest) },
  });
}

async function exportWeb() {
  say('Building the web app, which takes about a minute the first time…');
  await run('npm run --silent build:web');
  say('Compressing it…');
  const files = filesIn('dist/web').flatMap((file) => (COMPRESSIBLE.test(file) ? join(ROOT, file) : []));
  const compressions = Object.entries(ENCODINGS).flatMap(([suffix, compress]) =>
    files.map(async (file) => writeFileSync(`${file}.${suffix}`, await compress(readFileSync(file)))),
  );
  await Promise.all(compressions);
}

const COMMON_SOURCES = ['package.json', 'package-lock.json', 'scripts', 'timing'];
const APP_ROOT_FILES = ['index.ts', 'App.tsx', 'app.config.ts', 'babel.config.js', 'metro.config.js'];
const publicSettings = () => Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));

const PARTS = {
  server: { digest: () => digestOf([...COMMON_SOURCES, 'cli', 'relay', 'stand-in']), make: bundleServer },
  web: {
    digest: () =>
      digestOf([...COMMON_SOURCES, ...APP_ROOT_FILES, 'src', 'modules', 'assets', 'public'], `${publicSettings()}`),
    make: exportWeb,
  },
};

/** Installs what is missing, then builds each named part of `dist` whose sources have changed. */
export function ensureBuilt(...parts) {
  return exclusively(async () => {
    await installDependencies();
    for (const part of parts) {
      const folder = join(ROOT, 'dist', part);
      // Inside the folder and written last, so that an interrupted or foreign build never counts as done.
      const stamp = join(folder, '.sources');
      const digest = PARTS[part].digest();
      if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) continue;
      rmSync(folder, { recursive: true, force: true });
      await PARTS[part].make(digest);
      writeFileSync(stamp, digest);
    }
  });
}
