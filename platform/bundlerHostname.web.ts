export function getBundlerHostname(): string {
  return location.hostname;
}
