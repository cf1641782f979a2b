const PLUGINS = {
  // Bundles only the Paper components in use.
  production: ['react-native-paper/babel'],
  // Jest runs CommonJS, where import() is not available.
  test: ['@babel/plugin-transform-dynamic-import'],
};

module.exports = (api) => ({ presets: ['babel-preset-expo'], plugins: PLUGINS[api.env()] ?? [] });
