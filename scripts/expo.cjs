// Expo's command line, kept from calling home: no telemetry, version checks or DevTools download.
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';
process.env.EXPO_UNSTABLE_HEADLESS ??= '1';
require('expo/bin/cli');
