import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createServices } from '../../lib/createServices';
import { App } from '../../screens/App';
import { RecordingDisplay } from '../RecordingDisplay';
import { StandInStatusSource } from '../statusSources';
import { setConnected } from './netInfo';

const appStateListeners = new Set();

export function setWindow(width, height) {
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
}

/** A fresh install on an online phone. */
export async function resetPhone() {
  setWindow(390, 844);
  setConnected(true);
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await AsyncStorage.clear();
}

/** Starts the real app over whatever is stored, with stand-ins for the outside world. */
export async function launch(
  initialUrl,
  {
    source = new StandInStatusSource(),
    display = new RecordingDisplay(),
    insets = { top: 0, right: 0, bottom: 0, left: 0 },
  } = {},
) {
  const services = createServices(source, display);
  const _layout = {
    unstable_settings: { anchor: 'index' },
    default: () => (
      <SafeAreaInsetsContext value={insets}>
        <App services={services} />
      </SafeAreaInsetsContext>
    ),
  };
  await renderRouter({ appDir: './app', overrides: { _layout } }, { initialUrl });
  await pass(0);
}

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function returnToFront() {
  for (const state of ['background', 'active'])
    await act(() => appStateListeners.forEach((listener) => listener(state)));
  await pass(0);
}

export async function press(name) {
  await fireEvent.press((await screen.findAllByRole('button', { name }))[0]);
  await pass(0);
}

export async function choose(end, station) {
  await press(new RegExp(`^${end}: `));
  await fireEvent.changeText(await screen.findByLabelText('Station name'), station);
  await press(new RegExp(`^${station}, `));
}

/** Gives the map the size that a phone's layout would, and returns its drawing. */
export async function showMap(width, height) {
  const map = await screen.findByRole('img', { name: /^Diagram/ });
  await fireEvent(map, 'layout', { nativeEvent: { layout: { width, height } } });
  await pass(1000);
  return screen.getByTestId('diagram', { includeHiddenElements: true });
}
