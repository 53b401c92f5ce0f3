import { useEffect, useRef, type RefObject } from "react";
import type { FlatList } from "react-native";

/** Returns the ref of a list that scrolls to its first row whenever `resetKey` changes. */
export function useScrollReset<Item>(resetKey: unknown): RefObject<FlatList<Item> | null> {
  const list = useRef<FlatList<Item>>(null);
  const previousKey = useRef(resetKey);

  useEffect(() => {
    if (resetKey !== previousKey.current) list.current?.scrollToOffset({ offset: 0, animated: false });
    previousKey.current = resetKey;
  }, [resetKey]);

  return list;
}
