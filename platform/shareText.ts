import { Share } from "react-native";

export function shareText(message: string): Promise<boolean> {
  return Share.share({ message }).then(
    () => true,
    // A browser also rejects when the user dismisses its share sheet.
    (error: Error) => error.name === "AbortError",
  );
}
