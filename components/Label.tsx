import type { ComponentProps } from "react";

import { Text } from "./Text";

/** Small spaced capitals that name a section, field or figure. */
export function Label(props: ComponentProps<typeof Text>) {
  return <Text variant="label" color="textSecondary" {...props} />;
}

/** Small secondary text that explains the content beside it. */
export function Caption(props: ComponentProps<typeof Text>) {
  return <Text variant="caption" color="textSecondary" {...props} />;
}
