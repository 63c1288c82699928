import { readConfig } from "./config";

test("an empty environment listens on port 8787 and trusts no proxy", () => {
  expect(readConfig({})).toEqual({ host: undefined, port: 8787, isBehindProxy: false });
});

test("HOST, PORT and TRUST_PROXY are read", () => {
  expect(readConfig({ HOST: "127.0.0.1", PORT: "9000", TRUST_PROXY: "true" })).toEqual({
    host: "127.0.0.1",
    port: 9000,
    isBehindProxy: true,
  });
});

test.each([
  ["PORT", "http"],
  ["PORT", "70000"],
  ["TRUST_PROXY", "nginx"],
])("%s=%s is an error that names the variable and its value", (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(new RegExp(`${name} .*"${value}"`));
});
