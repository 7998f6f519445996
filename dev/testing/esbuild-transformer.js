const { transformSync } = require('esbuild');

/** Jest transformer for tests that run in plain Node, where the React Native preset is not needed. */
module.exports = {
  process(source, sourcefile) {
    const { code, map } = transformSync(source, {
      sourcefile,
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      sourcemap: 'both',
      supported: { 'dynamic-import': false },
    });
    return { code, map };
  },
};
