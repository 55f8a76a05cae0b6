import { afterAll, afterEach, beforeEach, expect, jest } from '@jest/globals';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { AppRegistry, Linking, StyleSheet } from 'react-native';
import { SAMPLE_SPOTS } from '../../../dev/shared/sampleSpots';
import { useSwitches } from '../../../dev/standIns/switches';
import { DEFAULT_NOW } from '../../support/app';

const WAIT_OPTIONS = { timeout: 120_000, interval: 200 };
const FILLING_SIZE = { width: 390, height: 700 };
const CONTENT_SIZE = { width: 358, height: 120 };

function loadRootComponent() {
  useSwitches.setState({
    serverPort: Number(process.env.PHONE_SERVER_PORT),
    clockOffsetMs: Date.parse(DEFAULT_NOW) - Date.now(),
    orientation: { azimuthDeg: 240, elevationDeg: 10, rollDeg: 0 },
    notifications: 'granted',
    seed: { spots: SAMPLE_SPOTS.slice(0, 1), plans: 'sample', history: 'sample' },
    showsPanel: false,
  });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../dev/index');
  const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  return getComponent();
}

const Root = loadRootComponent();
const laidOutViews = new WeakSet();

/** The runtime that all tests of a file share. It exists once `openApp` has resolved. */
export const getRuntime = () => globalThis.fellglowDev.runtime;

/** Jest has no layout engine, so each new view is given one plausible size. */
function sendLayoutEvents() {
  const views = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  );
  for (const view of views.filter((each) => !laidOutViews.has(each))) {
    laidOutViews.add(view);
    const { flex, flexGrow, top, bottom } = StyleSheet.flatten(view.props.style) ?? {};
    const size = flex || flexGrow || (top === 0 && bottom === 0) ? FILLING_SIZE : CONTENT_SIZE;
    view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, ...size } }, persist() {} });
  }
}

/** Resolves to the result of `query` once it stops throwing. Views are laid out meanwhile. */
export function waitForResult(query) {
  return waitFor(() => {
    sendLayoutEvents();
    return query();
  }, WAIT_OPTIONS);
}

export async function pressControl(label) {
  fireEvent.press(await waitForResult(() => screen.getByLabelText(label)));
}

export function waitUntilIdle() {
  return waitForResult(() => {
    expect(getRuntime().queryClient.isFetching()).toBe(0);
    // A count, because each failed poll would otherwise print the elements' whole fiber tree.
    expect(screen.UNSAFE_root.findAllByProps({ 'aria-busy': true }).length).toBe(0);
  });
}

/** Mounts the dev entry point's app, launched by a deep link to `path`. */
export async function openApp(path) {
  const url = `fellglow:/${path}`;
  getLinkingURL.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
  render(<Root />);
  await waitForResult(() => expect(screen.toJSON()).not.toBeNull());
  expect(screen.queryByTestId('trouble-startup')).toBeNull();
}

let consoleError;

beforeEach(() => {
  // Queries and timers update the app at any time, so updates cannot all be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleError = jest.spyOn(console, 'error').mockClear();
});

afterEach(async () => {
  await globalThis.fellglowDev?.runtime.settings.update({ theme: 'system', onboardedAt: 1 });
  expect(consoleError).not.toHaveBeenCalled();
});

// Its garbage collection timers would keep Jest running.
afterAll(() => globalThis.fellglowDev?.runtime.queryClient.clear());
