import NetInfo from '@react-native-community/netinfo';

/** Reports whether the device has any network. Whether the backend answers is learnt from real calls. */
export function watchNetwork(onChange) {
  // Left alone, NetInfo would probe a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
