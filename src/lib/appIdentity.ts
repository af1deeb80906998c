import Constants from 'expo-constants';

export const APP_VERSION = Constants.expoConfig?.version;

/** TfL and OpenStreetMap both refuse clients that do not name themselves. */
export const USER_AGENT = `Tunnelwise/${APP_VERSION}`;
