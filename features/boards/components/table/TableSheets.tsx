import type { Die } from "@/domain/boards";

import { AddDieSheet } from "./AddDieSheet";
import { DieMenuSheet } from "./DieMenuSheet";
import { EditDieSheet } from "./EditDieSheet";
import type { useBoardTable } from "../../hooks/useBoardTable";

interface TableSheetsProps {
  dice: readonly Die[];
  table: ReturnType<typeof useBoardTable>;
}

export function TableSheets({ dice, table }: TableSheetsProps) {
  const { openSheet, setOpenSheet, runCommand, runDieAction } = table;
  const closeSheet = () => setOpenSheet(null);
  if (!openSheet) return null;

  if (openSheet.name === "add") {
    return (
      <AddDieSheet
        dieCount={dice.length}
        onAdd={(sides, count) => {
          if (runCommand({ type: "add", sides, count })) closeSheet();
        }}
        onClose={closeSheet}
      />
    );
  }

  // Another browser tab may have removed the die.
  const die = dice.find(({ id }) => id === openSheet.dieId);
  if (!die) return null;
  if (openSheet.name === "menu") {
    return <DieMenuSheet die={die} onAction={runDieAction} onClose={closeSheet} />;
  }
  return (
    <EditDieSheet
      die={die}
      onSave={(value) => {
        runCommand({ type: "edit", dieId: die.id, value });
        closeSheet();
      }}
      onClose={closeSheet}
    />
  );
}
