/** Does not use NetInfo, which in Chromium can miss the return of the network. */
export function subscribeToNetwork(listener: (isOnline: boolean) => void): void {
  const reportStatus = () => listener(navigator.onLine);
  window.addEventListener("online", reportStatus);
  window.addEventListener("offline", reportStatus);
  reportStatus();
}
