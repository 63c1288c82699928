import { addEventListener, configure } from "@react-native-community/netinfo";

import { subscribeToNetwork } from "./network";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

test("NetInfo's reachability requests are turned off", () => {
  subscribeToNetwork(() => {});

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])("isConnected %j is reported as isOnline %j", (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  subscribeToNetwork(listener);

  addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});
