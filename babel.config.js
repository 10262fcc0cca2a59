module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // With `root` alone, components outside screens/ would silently render unstyled.
    plugins: [
      ['react-native-unistyles/plugin', { root: 'screens', autoProcessImports: ['react-native'] }],
    ],
  };
};
