import { network } from './testing/nodeTransport';
import '@testing-library/react-native/dont-cleanup-after-each';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { createAudioPlayer } from 'expo-audio';
import { File } from 'expo-file-system';
import { Dimensions, Linking } from 'react-native';
import App from '../App';
import { launchRelay, type RunningRelay } from '../e2e/testing/relayProcess';
import { FEATURED } from '../stand-in/demo/identity';
import { queryClient } from './services/connection';
import { player } from './services/player';
import { playhead } from './services/playhead';

jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));

let mockFoldModule = null;
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const find = (name) => (name === 'Fold' ? mockFoldModule : expo.requireOptionalNativeModule(name));
  return { ...expo, requireOptionalNativeModule: find };
});

const PATIENCE = { timeout: 20_000 };
const PHONE = { x: 0, y: 0, width: 390, height: 600 };
const laidOut = new WeakSet();

/** Nothing is measured under Jest, so each view that asks is told that it is a phone's size. */
function layOut() {
  for (const view of screen.container.queryAll((view) => view.props.onLayout && !laidOut.has(view))) {
    laidOut.add(view);
    view.props.onLayout({ nativeEvent: { layout: PHONE }, persist() {} });
  }
}

const find = (testID: string | RegExp) =>
  waitFor(() => {
    layOut();
    // A failing `getAllByTestId` prints the whole tree, which is slow.
    const [found] = screen.queryAllByTestId(testID);
    if (!found) throw new Error(`Nothing on screen is called ${testID}`);
    return found;
  }, PATIENCE);
const press = async (testID: string | RegExp) => fireEvent.press(await find(testID));
const pressInside = async (testID: string) => fireEvent.press(within(await find(testID)).getByRole('button'));

async function relaunch(link: string) {
  await screen.unmount();
  queryClient.clear();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`livetiming://${link}`);
  await render(<App />);
}

let relay: RunningRelay;
beforeAll(async () => {
  relay = await launchRelay(['--demo']);
  await render(<App />);
});
afterEach(() => expect(screen.queryAllByTestId('pane-fault', { includeHiddenElements: true })).toHaveLength(0));
afterAll(async () => {
  await screen.unmount();
  await relay.dispose();
  queryClient.clear();
});

// One viewer's story: each step goes on from the last.

test('a fresh install asks for its relay, and checks the connection against that alone', async () => {
  expect(await find('failure-notice')).toHaveTextContent(/No relay yet/);
  expect(NetInfo.addEventListener).not.toHaveBeenCalled();
  await press('open-settings');
  for (const [typed, result] of [
    ['my relay', /Enter an address/],
    [relay.url.replace('http://', ''), /This relay is saved/],
  ]) {
    await fireEvent.changeText(await find('relay-address'), typed);
    await press('check-relay');
    await screen.findByText(result, {}, PATIENCE);
  }
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: `${relay.url}/healthz`, useNativeReachability: false }),
  );
  await press('go-back');
});

test('the standings open a driver and the chart', async () => {
  await press('section-driver');
  await pressInside('standing-MAR');
  expect(await find('standing-detail')).toBeOnTheScreen();
  await press('standings-chart');
  expect(await find('points-chart')).toBeOnTheScreen();
  await press('section-calendar');
});

test('Season leads to a Grand Prix, and to a replay that plays', async () => {
  await pressInside(`meeting-${FEATURED.meetingKey}`);
  await press(`replay-${FEATURED.sprint}`);
  await find(/^timing-row-/);
  const fromMs = playhead.offsetMs;
  await waitFor(() => expect(playhead.offsetMs).toBeGreaterThan(fromMs), PATIENCE);
  // `act` waits for updates to stop, which on a slow machine they never do while it plays.
  await press('transport-play');
  await act(() => player.seek(26 * 60_000));
  await waitFor(() => expect(screen.getByTestId('status-lap')).toHaveTextContent(/1\d\/\d+/), PATIENCE);
});

test('Track, Strategy and Telemetry render', async () => {
  await press('page-track');
  expect(await find(/^car-\d+$/)).toBeOnTheScreen();
  await press('tab-strategy');
  expect(await find('strategy-laps')).toHaveTextContent(/1:\d\d\.\d{3}/);
  await press('tab-telemetry');
  expect(await find('telemetry-speed')).toHaveTextContent(/^\d+$/);
  expect((await find('trace-speed')).props.d).toMatch(/^M/);
});

test('a radio clip plays from a file, which goes when it ends', async () => {
  for (const button of ['tab-session', 'page-race-control', 'feed-radio', 'radio-clip']) await press(button);
  await waitFor(() => expect(createAudioPlayer).toHaveBeenCalled(), PATIENCE);
  const { calls, results } = jest.mocked(createAudioPlayer).mock;
  const [file, audio] = [new File(calls[0][0].uri), results[0].value];
  expect(file.textSync()).toMatch(/^RIFF/);

  await act(() => audio.emit('playbackStatusUpdate', { playing: true, currentTime: 1, duration: 4 }));
  expect(await find('radio-clip')).toHaveTextContent(/Playing/);
  await act(() => audio.emit('playbackStatusUpdate', { playing: false, didJustFinish: true }));
  expect([file.exists, audio.release.mock.calls.length]).toEqual([false, 1]);
});

test('relaunched offline, it opens the saved session and no other', async () => {
  network.up = false;
  await relaunch(`replay/demo/${FEATURED.race}`);
  expect(await find('failure-notice')).toHaveTextContent(/No connection/);
  mockFoldModule = new EventEmitter();
  await relaunch(`replay/demo/${FEATURED.sprint}?at=00:26:00`);
  expect(await find('status-lap')).toHaveTextContent(/1\d\/\d+/);
  expect(await find('offline-banner')).toBeOnTheScreen();
});

test("the fold module's hinge divides the window, and the playhead stays", async () => {
  const report = (fold) => act(() => mockFoldModule.emit('onFoldChange', { fold }));
  await act(() => Dimensions.set({ window: { width: 900, height: 900, scale: 2, fontScale: 1 } }));
  await report({ axis: 'vertical', offset: 440, thickness: 20, bent: true });
  expect(await find('first-region')).toHaveStyle({ width: 440, marginRight: 20 });
  expect(await find('second-region')).toContainElement(await find(/^car-\d+$/));
  await report({ axis: 'horizontal', offset: 440, thickness: 20, bent: true });
  expect(await find('first-region')).toHaveStyle({ height: 440, marginBottom: 20 });
  await report(null);
  expect(screen.queryByTestId('second-region')).toBeNull();
  expect(playhead.offsetMs).toBe(26 * 60_000);
});
