import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

export function createConnectivity(): Connectivity {
  // On iOS the default probe requests a Google URL, which some networks block.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state (null) counts as online: a request then succeeds or fails.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
