export const APP_KEY_PREFIX = "pipwright:";

export type CollectionName = "board" | "rolls" | "event" | "settings";

export function getCollectionPrefix(collection: CollectionName): string {
  return `${APP_KEY_PREFIX}${collection}:`;
}
