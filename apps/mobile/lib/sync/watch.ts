import { health } from '@fam/domain/api/operations';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { connection, isOnline, setOnline } from '../api/connection';
import { isReachable } from '../api/http';
import { refreshReads } from '../api/query-client';
import { current, reopenIfFailed } from './current';

const PULL_EVERY_MS = 30_000;
const PROBE_EVERY_MS = 5_000;

const inView = () => AppState.currentState !== 'background';

/** Notices the server coming and going, and syncs when it is back, on a return to the app, and at intervals. */
export function watchConnection(serverUrl: string): () => void {
  let probing = false;
  const probe = async () => {
    if (probing) return;
    probing = true;
    setOnline(await isReachable(serverUrl));
    probing = false;
  };

  // By default netinfo would ask a Google address. Its own verdict is not needed, only its word on the radio.
  NetInfo.configure({
    reachabilityUrl: serverUrl + health.path,
    reachabilityShouldRun: () => false,
    useNativeReachability: false,
  });
  let connected: boolean | null = null;
  const stopRadio = NetInfo.addEventListener(({ isConnected }) => {
    // The server may be on this very machine, so a lost network is a reason to ask, not an answer.
    if (isConnected !== connected && (connected !== null || !isConnected)) void probe();
    connected = isConnected;
  });

  const stopOnline = connection.subscribe(({ online }) => {
    if (online) reopenIfFailed();
    if (online) void current.getState().device?.sync();
    void refreshReads();
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') void (isOnline() ? current.getState().device?.sync() : probe());
  });
  const timers = [
    setInterval(() => inView() && isOnline() && void current.getState().device?.pull(), PULL_EVERY_MS),
    setInterval(() => inView() && !isOnline() && void probe(), PROBE_EVERY_MS),
  ];

  return () => {
    stopRadio();
    stopOnline();
    foreground.remove();
    timers.forEach(clearInterval);
  };
}
