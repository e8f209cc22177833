const { existsSync } = require('node:fs');
const path = require('node:path');

const ifPresent = (file) => {
  const full = path.resolve(__dirname, '..', file);
  return existsSync(full) ? full : undefined;
};

/** Each platform's Firebase file, where there is one. A platform without it is built with no Firebase at all. */
module.exports = {
  android: ifPresent('google-services.json'),
  ios: ifPresent('GoogleService-Info.plist'),
};
