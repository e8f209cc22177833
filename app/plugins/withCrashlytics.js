const { withPlugins } = require('expo/config-plugins');
const firebaseFiles = require('./firebaseFiles');

const FIREBASE = [['@react-native-firebase/app', { ios: { disableSPM: true } }], '@react-native-firebase/crashlytics'];

/** Firebase's plugins abort on a platform that lacks its file, so such a platform gets its earlier mods back. */
module.exports = function withCrashlytics(config) {
  const without = ['android', 'ios'].filter((platform) => !firebaseFiles[platform]);
  const earlier = Object.fromEntries(without.map((platform) => [platform, { ...config.mods?.[platform] }]));
  const result = withPlugins(config, FIREBASE);
  return { ...result, mods: { ...result.mods, ...earlier } };
};
