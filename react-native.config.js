const hasFirebase = Boolean(process.env.GOOGLE_SERVICES_JSON || process.env.GOOGLE_SERVICES_PLIST);
const UNLINKED = { platforms: { ios: null, android: null } };

// Crashlytics adds an Xcode build phase that needs the service file, so a build without one
// leaves Firebase's native code out.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
