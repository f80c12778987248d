import NetInfo from "@react-native-community/netinfo";

import { createNativeConnectivity } from "../nativeConnectivity";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock")
);

it.each([
  [{ type: "none", isConnected: false, isInternetReachable: false }, true],
  [{ type: "unknown", isConnected: null, isInternetReachable: null }, false],
  // Without the reachability check, iOS always reports isInternetReachable as false.
  [{ type: "wifi", isConnected: true, isInternetReachable: false }, false],
])("maps the state %j to isOffline %s", async (state, expectedIsOffline) => {
  jest.mocked(NetInfo.refresh).mockResolvedValueOnce(state);

  expect(await createNativeConnectivity().isOffline()).toBe(expectedIsOffline);
});

it("disables the reachability check, which calls a third-party host", () => {
  createNativeConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
