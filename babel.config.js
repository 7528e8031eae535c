module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [require.resolve('./scripts/babel-plugin-reject-codec-import')],
  // Jest runs CommonJS, so `import()` must become `require()`. Metro implements `import()` itself.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
