import type { DieSides } from "@/core/dice";

/** SVG paths in a 100×100 view box. */
interface DieGeometry {
  readonly outline: string;
  /** Bevel lines inside the outline, drawn on large dice only. */
  readonly bevel: string;
  /** Vertical centre of the number. */
  readonly centerY: number;
  /** Font size of a two-digit number. */
  readonly fontSize: number;
}

type Point = readonly [x: number, y: number];

const BEVEL_SCALE = 0.76;

function createPolygonPath(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}Z`;
}

export function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function createPolygon(points: readonly Point[], centerY: number, fontSize: number): DieGeometry {
  const scalePoint = ([x, y]: Point): Point => [
    50 + (x - 50) * BEVEL_SCALE,
    centerY + (y - centerY) * BEVEL_SCALE,
  ];
  const edges = points.map((point) => createPolygonPath([point, scalePoint(point)]));
  const bevel = createPolygonPath(points.map(scalePoint)) + edges.join("");
  return { outline: createPolygonPath(points), bevel, centerY, fontSize };
}

function createRegularPolygon(vertexCount: number, centerY = 50, rotation = 0): DieGeometry {
  const points = Array.from({ length: vertexCount }, (_, index): Point => {
    const angle = (2 * Math.PI * (index + rotation)) / vertexCount;
    return [50 + 47 * Math.sin(angle), centerY - 47 * Math.cos(angle)];
  });
  return createPolygon(points, centerY, 34);
}

function createDisc(bevel: string): DieGeometry {
  return { outline: createCirclePath(50, 50, 45), bevel, centerY: 50, fontSize: 34 };
}

// prettier-ignore
export const DIE_GEOMETRY: Record<DieSides, DieGeometry> = {
  2: createDisc(createCirclePath(50, 50, 36)),
  3: {
    outline: "M50 6A88 88 0 0 1 94 82A88 88 0 0 1 6 82A88 88 0 0 1 50 6Z",
    bevel: "M50 18A67 67 0 0 1 83.5 76A67 67 0 0 1 16.5 76A67 67 0 0 1 50 18Z",
    centerY: 56,
    fontSize: 34,
  },
  4: createPolygon([[50, 7], [97, 90], [3, 90]], 62, 31),
  6: {
    outline: "M26 8H74Q92 8 92 26V74Q92 92 74 92H26Q8 92 8 74V26Q8 8 26 8Z",
    bevel: "",
    centerY: 50,
    fontSize: 36,
  },
  7: createRegularPolygon(7, 52),
  8: createRegularPolygon(4),
  9: createRegularPolygon(9, 51),
  10: createPolygon([[50, 3], [96, 60], [50, 97], [4, 60]], 56, 30),
  11: createRegularPolygon(11, 51),
  12: createRegularPolygon(5, 54),
  20: createRegularPolygon(6),
  40: createRegularPolygon(8, 50, 0.5),
  100: createDisc(
    Array.from({ length: 24 }, (_, index) => {
      const angle = (2 * Math.PI * index) / 24;
      return createCirclePath(Math.round(50 + 37 * Math.sin(angle)), Math.round(50 + 37 * Math.cos(angle)), 1);
    }).join(""),
  ),
};

/** Pip positions on a 3×3 grid, numbered row by row, for the values 1 to 6. */
const PIP_CELLS = [[4], [2, 6], [2, 4, 6], [0, 2, 6, 8], [0, 2, 4, 6, 8], [0, 2, 3, 5, 6, 8]];

/** Indexed by value − 1. */
export const PIP_PATHS = PIP_CELLS.map((cells) =>
  cells
    .map((cell) => createCirclePath(29 + 21 * (cell % 3), 29 + 21 * Math.floor(cell / 3), 8))
    .join(""),
);
