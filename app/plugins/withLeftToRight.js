const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app is in English. Android's template would let a phone set to Arabic or Hebrew mirror its layout. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'false';
    return mod;
  });
