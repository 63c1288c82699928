import { useEffect } from "react";

/** Makes the browser ask before it reloads or closes the page. */
export function useUnloadPrompt(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const handleBeforeUnload = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener("beforeunload", handleBeforeUnload);
    return () => window.removeEventListener("beforeunload", handleBeforeUnload);
  }, [isEnabled]);
}
