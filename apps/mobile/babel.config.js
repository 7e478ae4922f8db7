module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where a lazily loaded screen has to be a require.
  plugins: api.env('test')
    ? ['@babel/plugin-transform-dynamic-import', '@babel/plugin-transform-modules-commonjs']
    : [],
});
