import path from 'node:path';
import { build, context, type BuildOptions, type Plugin } from 'esbuild';
import manifest from '../../functions/package.json';
import { withoutTriggers, writeJson } from './emulators';
import { isStopping } from './lifetime';
import { fromRoot } from './paths';

const options = (folder: string): BuildOptions => ({
  entryPoints: [fromRoot('dev/functions/index.ts')],
  outfile: path.join(folder, 'functions', manifest.main),
  bundle: true,
  platform: 'node',
  external: Object.keys(manifest.dependencies),
});

export async function buildDevFunctions(folder: string): Promise<void> {
  const { main, dependencies } = manifest;
  writeJson(path.join(folder, 'functions/package.json'), { main, dependencies });
  await build(options(folder));
}

export async function watchDevFunctions(folder: string): Promise<void> {
  let builds = 0;
  const reload: Plugin = {
    name: 'reload',
    setup: (bundler) =>
      bundler.onEnd(async ({ errors }) => {
        if (builds++ > 0 && errors.length === 0 && !isStopping())
          await withoutTriggers(() => console.log('Functions rebuilt.'));
      }),
  };
  await (await context({ ...options(folder), plugins: [reload] })).watch({ delay: 500 });
}
