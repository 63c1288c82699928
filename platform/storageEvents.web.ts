export function subscribeToExternalChanges(listener: (key: string) => void): () => void {
  const handleStorageEvent = ({ key }: StorageEvent) => {
    if (key !== null) listener(key);
  };
  window.addEventListener("storage", handleStorageEvent);
  return () => window.removeEventListener("storage", handleStorageEvent);
}
