import { Row } from "../Flex";
import { IconButton } from "../IconButton";

export interface ZoomControls {
  readonly canZoomIn: boolean;
  readonly canZoomOut: boolean;
  readonly zoomIn: () => void;
  readonly zoomOut: () => void;
}

export function ZoomButtons({ zoom }: { zoom: ZoomControls }) {
  const { canZoomIn, canZoomOut, zoomIn, zoomOut } = zoom;
  if (!canZoomIn && !canZoomOut) return null;
  return (
    <Row gap="xs">
      <IconButton icon="remove" label="Zoom out" disabled={!canZoomOut} onPress={zoomOut} />
      <IconButton icon="add" label="Zoom in" disabled={!canZoomIn} onPress={zoomIn} />
    </Row>
  );
}
