import { getBundlerHostname } from "./bundlerHostname";

/**
 * A release names its server in `EXPO_PUBLIC_LIVE_URL`. `npm run dev` sets `EXPO_PUBLIC_LIVE_PORT`
 * instead, because each device reaches the development machine by its own hostname.
 */
export function getLiveUrl(): string | null {
  const url = process.env.EXPO_PUBLIC_LIVE_URL;
  const port = process.env.EXPO_PUBLIC_LIVE_PORT;
  if (url) return url;
  return port ? `ws://${getBundlerHostname()}:${port}` : null;
}
