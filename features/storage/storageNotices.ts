import { formatQuantity } from "@/core/format";
import { getCollectionPrefix, type CollectionName } from "@/data/storageKeys";
import { isStorageFilling, type ReadFailure, type StorageStatus } from "@/data/storageStatus";

interface StorageNotice {
  readonly title: string;
  readonly message: string;
  readonly isDismissible?: boolean;
  readonly isRetryable?: boolean;
}

const FREE_SPACE_ADVICE = "To free space, clear a board's rolls in History or delete a board.";

/** Returns a text such as "2 boards, your settings", which is empty if no key has `failure`. */
function describeFailedKeys({ readFailures }: StorageStatus, failure: ReadFailure): string {
  const failedKeys = Object.keys(readFailures).filter((key) => readFailures[key] === failure);

  function describeCollection(collection: CollectionName, describe: (keyCount: number) => string) {
    const keys = failedKeys.filter((key) => key.startsWith(getCollectionPrefix(collection)));
    return keys.length === 0 ? [] : [describe(keys.length)];
  }

  return [
    ...describeCollection("board", (keyCount) => formatQuantity(keyCount, "board")),
    ...describeCollection("event", (keyCount) => formatQuantity(keyCount, "event")),
    ...describeCollection("rolls", () => "some rolls"),
    ...describeCollection("settings", () => "your settings"),
  ].join(", ");
}

/** Returns what the user must be told about storage, most urgent first. */
export function listStorageNotices(status: StorageStatus): StorageNotice[] {
  const notices: StorageNotice[] = [];
  const unreadableItems = describeFailedKeys(status, "unreadable");
  const newerItems = describeFailedKeys(status, "newerFormat");
  if (status.isSaveFailing) {
    notices.push({ title: "Changes are not being saved", message: FREE_SPACE_ADVICE });
  }
  if (unreadableItems) {
    notices.push({
      title: `Could not read ${unreadableItems}`,
      message: "Nothing is deleted or saved over.",
      isDismissible: true,
      isRetryable: true,
    });
  }
  if (newerItems) {
    notices.push({
      title: `A newer Pipwright saved ${newerItems}`,
      message: "Nothing is deleted or saved over. Update the app to see everything.",
      isDismissible: true,
    });
  }
  if (isStorageFilling(status)) {
    notices.push({
      title: "Storage is filling up",
      message: FREE_SPACE_ADVICE,
      isDismissible: true,
    });
  }
  return notices;
}
