module.exports = {
  presets: ['babel-preset-expo'],
  // Releases bundle only the Paper components that are used.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
