/// <reference types="expo/types/metro-require" />

const files = require.context('.', true, /\.json$/);

/** Every `./<namespace>/<language>.json`, found by the bundler, so that a new language needs only new files. */
export const catalogues: [path: string, texts: object][] = files.keys().map((path) => [path, files(path)]);
