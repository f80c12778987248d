import NetInfo from "@react-native-community/netinfo";

import type { Connectivity } from "../connectivity";

export function createNativeConnectivity(): Connectivity {
  // The default reachability check polls a Google host: a third-party call that is blocked in China.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    async isOffline() {
      const { isConnected } = await NetInfo.refresh();
      return isConnected === false;
    },
  };
}
