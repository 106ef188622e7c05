import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_PATTERN = /['"]worklet['"]|react-native-(reanimated|gesture-handler|worklets)/;

/** Runs the worklets Babel plugin, which records the closure that Reanimated uses as dependencies. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      const filename = id.split('?')[0]!;
      const isSourceFile = /\.[jt]sx?$/.test(filename) && !filename.includes('/.vite/');
      if (!isSourceFile || !WORKLET_PATTERN.test(code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result!.code!, map: result!.map };
    },
  };
}
