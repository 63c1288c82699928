import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";

import { EmptyState } from "./EmptyState";
import { Input } from "./Input";

/** The search field appears from this many items. */
const MIN_SEARCHABLE_COUNT = 7;

interface SearchableListProps<Item> {
  searchLabel: string;
  items: readonly Item[];
  getSearchText: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** Ignores case and accents, and lets "2d6" find "2×D6". */
function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f×]/g, "")
    .toLowerCase()
    .trim();
}

/** Lists `items`, most recent first. A new first item resets the search and the scroll position. */
export function SearchableList<Item extends { id: string }>(props: SearchableListProps<Item>) {
  return <FilteredList key={props.items[0]?.id} {...props} />;
}

function FilteredList<Item extends { id: string }>({
  searchLabel,
  items,
  getSearchText,
  renderItem,
}: SearchableListProps<Item>) {
  const [query, setQuery] = useState("");
  const normalizedQuery = normalizeSearchText(query);
  const matchingItems =
    query === ""
      ? items
      : items.filter((item) => normalizeSearchText(getSearchText(item)).includes(normalizedQuery));
  return (
    <>
      {(items.length >= MIN_SEARCHABLE_COUNT || query !== "") && (
        <Input
          label={searchLabel}
          placeholder={searchLabel}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
      )}
      {matchingItems.length === 0 ? (
        <EmptyState title="Nothing found" message="Try another name, or a die such as D20." />
      ) : (
        <FlashList
          data={matchingItems}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => renderItem(item)}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          // By default an item that is added at the top stays above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </>
  );
}
