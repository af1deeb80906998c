// First, because "Next step" on the lock screen can start the app with no screen at all.
import './src/lib/services';
import 'expo-router/entry';
