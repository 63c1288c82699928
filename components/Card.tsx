import type { ComponentProps } from "react";

import { Column } from "./Flex";
import { useSurfaceStyles } from "./surfaceStyles";

export function Card({ style, ...props }: ComponentProps<typeof Column>) {
  const surfaces = useSurfaceStyles();
  return <Column {...props} style={[surfaces.card, style]} />;
}
