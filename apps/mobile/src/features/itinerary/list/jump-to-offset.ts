import type { RefObject } from "react";
import type { FlatList } from "react-native";

import type { Row } from "./rows";

/**
 * Scrolls from a layout effect. Android runs the command before it mounts that render, and clamps `offset` to the
 * previous content height, so the next frame repeats it.
 */
export function jumpToOffset(list: RefObject<FlatList<Row> | null>, offset: number): void {
  const scrollList = (): void => list.current?.scrollToOffset({ offset, animated: false });
  scrollList();
  requestAnimationFrame(scrollList);
}
