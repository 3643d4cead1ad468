import NetInfo from '@react-native-community/netinfo';

/** Reports whether `server` seems within reach. Returns a function that stops it. */
export function watchNetwork(server: string, listener: (online: boolean) => void): () => void {
  // By default NetInfo asks a Google host, or the system, neither of which sees a home server.
  NetInfo.configure({
    reachabilityUrl: `${server}/health`,
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  const stop = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
  return () => {
    stop();
    NetInfo.configure({ reachabilityShouldRun: () => false });
  };
}
