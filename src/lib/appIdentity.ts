import Constants from 'expo-constants';

export const APP_VERSION = Constants.expoConfig?.version;

/** TfL and OpenStreetMap both refuse clients that do not name themselves. */
export const USER_AGENT = `Tunnelwise/${APP_VERSION}`;

/** The publisher's own web address, if it has one. OpenStreetMap then gets it as the Referer. */
export const SITE_URL = process.env.EXPO_PUBLIC_SITE_URL;
