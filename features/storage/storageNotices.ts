import { formatQuantity } from "@/core/format";
import { isStorageFilling, type ReadFailure, type StorageStatus } from "@/data/storageStatus";

interface StorageNotice {
  readonly title: string;
  readonly message: string;
  readonly isDismissible: boolean;
}

const FREE_SPACE_ADVICE = "To free space, clear a board's rolls in History or delete a board.";

/** Returns what the user must be told about storage, most urgent first. */
export function listStorageNotices(status: StorageStatus): StorageNotice[] {
  const notices: StorageNotice[] = [];

  function addReadFailureNotice(failure: ReadFailure, problem: string, message: string) {
    const count = Object.values(status.readFailures).filter((kind) => kind === failure).length;
    const title = `${formatQuantity(count, "saved item")} ${problem}`;
    if (count > 0) notices.push({ title, message, isDismissible: true });
  }

  if (status.isSaveFailing) {
    const title = "Changes are not being saved";
    notices.push({ title, message: FREE_SPACE_ADVICE, isDismissible: false });
  }
  addReadFailureNotice(
    "unreadable",
    "could not be read",
    "Nothing was deleted, and everything else works.",
  );
  addReadFailureNotice(
    "newerFormat",
    "came from a newer Pipwright",
    "Nothing was deleted. Update the app to see everything.",
  );
  if (isStorageFilling(status)) {
    notices.push({
      title: "Storage is filling up",
      message: FREE_SPACE_ADVICE,
      isDismissible: true,
    });
  }
  return notices;
}
