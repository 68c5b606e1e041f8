const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The gesture library loads these where it finds them. The web app never uses them, so there it finds nothing.
const PHONE_ONLY = ['react-native-reanimated', 'react-native-worklets'];

function substitute(name, platform) {
  if (platform === 'web' && PHONE_ONLY.includes(name)) return `${name}-is-not-for-the-web`;
  // Paper would bring a second icon font, of 1.3 MB, that the app never draws from.
  return name.endsWith('vector-icons/MaterialCommunityIcons') ? '@expo/vector-icons/Ionicons' : name;
}

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, substitute(name, platform), platform);

module.exports = config;
