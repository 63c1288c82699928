import type { ReactNode } from "react";

import { Header } from "@/components";
import { countDice, formatPool } from "@/core/dice";
import { formatDieCount } from "@/core/format";
import type { SimEvent } from "@/domain/events";

/** More die types than this do not fit on the header's single line. */
export const MAX_HEADER_TYPE_COUNT = 2;

interface EventHeaderProps {
  event: SimEvent;
  onBack: () => void;
  children: ReactNode;
}

export function EventHeader({ event: { name, pool }, ...props }: EventHeaderProps) {
  const overline =
    pool.length > MAX_HEADER_TYPE_COUNT ? formatDieCount(countDice(pool)) : formatPool(pool);
  return <Header overline={overline} title={name} {...props} />;
}
