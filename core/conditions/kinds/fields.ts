import { MAX_DIE_COUNT } from "../../dice";
import { MAX_FACE } from "../rollTally";
import type { ConditionField } from "../types";

export function createTotalField(label: string, defaultValue: number): ConditionField {
  return { label, unit: "total", min: 0, max: MAX_DIE_COUNT * MAX_FACE, defaultValue };
}

export function createCountField(label: string, defaultValue: number, min = 1): ConditionField {
  return { label, unit: "count", min, max: MAX_DIE_COUNT, defaultValue };
}

export function createFaceField(defaultValue: number): ConditionField {
  return { label: "Face", unit: "face", min: 1, max: MAX_FACE, defaultValue };
}
