import { readdirSync, readFileSync } from 'node:fs';

const STACK = new URL('../../apps/mobile/app/stack/', import.meta.url);

/** The address of every screen in the app's own tables. They are read as text, since Node cannot load React Native. */
export const screenPaths = (): string[] =>
  readdirSync(STACK, { recursive: true, encoding: 'utf8' })
    .filter((file) => /[\\/]screens\.ts$/.test(file))
    .flatMap((file) => [...readFileSync(new URL(file, STACK), 'utf8').matchAll(/\bpath: '([^']+)'/g)])
    .map(([, path]) => path);
