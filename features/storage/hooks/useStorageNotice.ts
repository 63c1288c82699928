import { useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useServices } from "@/services";

import { listStorageNotices } from "../storageNotices";

/** Returns the most urgent notice that the user has not dismissed since the app started. */
export function useStorageNotice() {
  const { persistence } = useServices();
  const [dismissedTitles, setDismissedTitles] = useState<readonly string[]>([]);
  const notice = useStore(
    persistence.status,
    useShallow((status) =>
      listStorageNotices(status).find(({ title }) => !dismissedTitles.includes(title)),
    ),
  );
  const dismissNotice = (title: string) => setDismissedTitles([...dismissedTitles, title]);
  return { notice, dismissNotice };
}
