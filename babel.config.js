module.exports = {
  presets: ['babel-preset-expo'],
  // Imports each Paper component from its own file, leaving the rest out.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
