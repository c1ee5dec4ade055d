import { build } from 'esbuild';
import manifest from './package.json';

await build({
  entryPoints: ['src/main.ts', 'src/**/*.cli.ts', 'src/**/*.worker.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@weektide/core'),
  logLevel: 'info',
});
