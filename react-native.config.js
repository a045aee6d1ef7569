const { existsSync } = require('node:fs');
const { join } = require('node:path');

const hasFirebaseConfiguration = existsSync(
  join(__dirname, 'ios/Couvert/GoogleService-Info.plist'),
);

module.exports = {
  // The Crashlytics build phase fails when GoogleService-Info.plist is missing.
  dependencies: hasFirebaseConfiguration
    ? {}
    : {
        '@react-native-firebase/crashlytics': {
          platforms: { ios: { scriptPhases: [] } },
        },
      },
};
