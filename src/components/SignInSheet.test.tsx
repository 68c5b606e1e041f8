import { runInNewContext } from 'node:vm';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Networking } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import '../i18n';
import { SubscriptionCard } from '../screens/Settings/SubscriptionCard';
import { reportRefusal, signOut } from '../services/subscription';
import { useSubscriptionStore } from '../store/useSubscriptionStore';
import { SignInSheet } from './SignInSheet';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key, value) => void mockKeychain.set(key, value)),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));
jest.mock('../hooks/useRelayQuery', () => ({ useRelayQuery: () => ({ data: { hub: 'sport' }, fetching: false }) }));

const clearCookies = jest.spyOn(Networking, 'clearCookies').mockImplementation(() => {});

const jwt = (claims) => `eyJhbGciOiJSUzI1NiJ9.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.c2ln`;
const token = jwt({ exp: Date.now() / 1000 + 4 * 86_400, SubscriptionStatus: 'active' });
const cookie = `login-session=${encodeURIComponent(JSON.stringify({ data: { subscriptionToken: token } }))}`;
const postFrom = (url, data) =>
  fireEvent(screen.getByTestId('sign-in-page'), 'message', { nativeEvent: { url, data } });

async function paste(text) {
  await fireEvent.changeText(screen.getByTestId('token-field'), text);
  await fireEvent.press(screen.getByTestId('use-token'));
}

beforeEach(async () => {
  clearCookies.mockClear();
  await signOut('real');
  useSubscriptionStore.setState({ signingIn: null });
  await render(
    <QueryClientProvider client={new QueryClient({ defaultOptions: { mutations: { gcTime: 0 } } })}>
      <PaperProvider>
        <SubscriptionCard />
        <SignInSheet />
      </PaperProvider>
    </QueryClientProvider>,
  );
  await fireEvent.press(screen.getByTestId('sign-in'));
});
afterAll(() => signOut('real'));

test("the sport's page hands over its cookie, and only the keychain keeps the token", async () => {
  await postFrom('https://www.formula1.com/en', cookie);

  await waitFor(() => expect(screen.queryByTestId('sign-in-sheet')).toBeNull());
  expect(screen.getByText('Signed in, with a subscription')).toBeTruthy();
  expect(screen.getByText(/^Expires /)).toBeTruthy();
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), token, {
    keychainAccessible: 'thisDeviceOnly',
  });
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
  expect(clearCookies).toHaveBeenCalledTimes(1);

  await fireEvent.press(screen.getByTestId('sign-out'));
  await screen.findByText('Signed out');
  expect(mockKeychain.size).toBe(0);
});

test('the script in the page hands over only a cookie that holds a token, once', () => {
  const document = { cookie: `consent=1; login-session=${encodeURIComponent('{"data":{"subscriptionToken":""}}')}` };
  const [postMessage, setInterval] = [jest.fn(), jest.fn()];
  const { injectedJavaScript } = screen.getByTestId('sign-in-page').props;
  runInNewContext(injectedJavaScript, { document, setInterval, window: { ReactNativeWebView: { postMessage } } });
  const [[look]] = setInterval.mock.calls;
  const renamed = cookie.replace('login-session', 'auth-session');
  for (const cookies of [document.cookie, `consent=1; ${cookie}`, cookie, renamed]) {
    document.cookie = cookies;
    look();
  }
  expect(postMessage.mock.calls).toEqual([[cookie], [renamed]]);
});

test("the web view is private, and stays on the sport's hosts", async () => {
  const { incognito, source, onShouldStartLoadWithRequest: allows } = screen.getByTestId('sign-in-page').props;
  expect([incognito, allows({ url: source.uri }), allows({ url: 'https://id.formula1.com/oauth' })]).not.toContain(
    false,
  );
  for (const url of [
    'http://account.formula1.com/',
    'https://formula1.com.example/',
    'https://a.example/.formula1.com/',
  ]) {
    expect(allows({ url, isTopFrame: true })).toBe(false);
    await postFrom(url, cookie);
  }
  expect(mockKeychain.size).toBe(0);
});

test('a bad paste is explained and kept, and cancelling changes nothing', async () => {
  await paste(jwt({ exp: 1 }));
  expect(screen.getByTestId('token-fault')).toHaveTextContent(/has expired/);
  await paste(jwt({ exp: Date.now() / 1000 + 60, iss: 'stand-in' }));
  expect(screen.getByTestId('token-fault')).toHaveTextContent(/comes from the demo/);
  expect(screen.getByTestId('token-field').props.value).toMatch(/^eyJ/);

  await fireEvent.press(screen.getByTestId('sign-in-cancel'));
  expect(screen.queryByTestId('sign-in-sheet')).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('a keychain that fails leaves the viewer signed out, and says so', async () => {
  jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('locked'));
  await paste(token);
  expect(await screen.findByTestId('token-fault')).toHaveTextContent(/could not be stored/);
  expect(useSubscriptionStore.getState().tokens.real).toBeNull();
});

test('a refusal deletes that token, and no other', async () => {
  await paste(`"Bearer ${token}"`);
  await screen.findByText('Signed in, with a subscription');
  await act(() => reportRefusal('an older token'));
  expect(mockKeychain.size).toBe(1);
  await act(() => reportRefusal(token));
  expect(screen.getByText('Session expired – sign in again')).toBeTruthy();
  expect(mockKeychain.size).toBe(0);
});
