module.exports = {
  presets: ['babel-preset-expo'],
  // Turns each import from Paper into one of that component alone.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
