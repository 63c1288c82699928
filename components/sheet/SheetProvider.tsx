import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, useCallback, useLayoutEffect, useState, type ReactNode } from "react";

import { useTapGuard } from "../TapGuardProvider";
import { InertView } from "./InertView";

export const TopSheetIdContext = createContext<string | undefined>(undefined);

/** Registers a sheet as open. The returned function unregisters it. */
export const RegisterSheetContext = createContext<(sheetId: string) => () => void>(() => {
  throw new Error("RegisterSheetContext has no provider above this component");
});

/** Hosts the sheets, and makes everything under the top one inert. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [openSheetIds, setOpenSheetIds] = useState<readonly string[]>([]);
  const registerSheet = useCallback((sheetId: string) => {
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);
  const guardLastTap = useTapGuard();
  useLayoutEffect(guardLastTap, [guardLastTap, openSheetIds]);

  return (
    <RegisterSheetContext value={registerSheet}>
      <TopSheetIdContext value={openSheetIds.at(-1)}>
        <BottomSheetModalProvider>
          <InertView isInert={openSheetIds.length > 0}>{children}</InertView>
        </BottomSheetModalProvider>
      </TopSheetIdContext>
    </RegisterSheetContext>
  );
}
