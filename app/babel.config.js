module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Bundles only the Paper components in use.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
});
