import { getLiveUrl } from "./liveUrl";

jest.mock("expo-constants", () => ({ expoConfig: { hostUri: "192.0.2.7:8081" } }));

test.each([
  ["", "", null],
  ["", "8787", "ws://192.0.2.7:8787"],
  ["wss://example.com", "8787", "wss://example.com"],
])("with the URL %j and the port %j, a phone uses %j", (url, port, expectedUrl) => {
  process.env.EXPO_PUBLIC_LIVE_URL = url;
  process.env.EXPO_PUBLIC_LIVE_PORT = port;

  expect(getLiveUrl()).toBe(expectedUrl);
});
