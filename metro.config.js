const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper would bring a second icon font, of 1.3 MB, that the app never draws from.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.endsWith('vector-icons/MaterialCommunityIcons') ? '@expo/vector-icons/Ionicons' : name,
    platform,
  );

module.exports = config;
