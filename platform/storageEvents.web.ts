export function subscribeToExternalChanges(listener: (key: string) => void): () => void {
  const handleStorageEvent = ({ key }: StorageEvent) => {
    if (key !== null) listener(key);
  };
  // A page gets no storage events while it is in the back/forward cache.
  const handlePageShow = ({ persisted }: PageTransitionEvent) => {
    if (persisted) for (const key of Object.keys(localStorage)) listener(key);
  };
  window.addEventListener("storage", handleStorageEvent);
  window.addEventListener("pageshow", handlePageShow);
  return () => {
    window.removeEventListener("storage", handleStorageEvent);
    window.removeEventListener("pageshow", handlePageShow);
  };
}
