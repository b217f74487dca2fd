import NetInfo from '@react-native-community/netinfo';

export const createConnectivity = () => {
  // By default iOS polls a Google address. Without the poll isInternetReachable
  // stays false there, so only isConnected is read. Its null means unknown.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
};
