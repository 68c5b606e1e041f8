#!/usr/bin/env node
import { existsSync } from 'node:fs';

const program = new URL('../dist/server/main.mjs', import.meta.url);

if (existsSync(program)) await import(program.href);
else {
  console.error('live-f1-timing is not built. In its folder, run "npm run build".');
  process.exitCode = 1;
}
