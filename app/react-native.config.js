const { android, ios } = require('./plugins/firebaseFiles');

// Firebase's native code is linked only where it can be configured.
const linking = { platforms: { ...(!android && { android: null }), ...(!ios && { ios: null }) } };

module.exports = {
  dependencies: { '@react-native-firebase/app': linking, '@react-native-firebase/crashlytics': linking },
};
