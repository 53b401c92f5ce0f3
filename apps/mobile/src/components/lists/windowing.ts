/**
 * For a FlatList of detailed rows. It mounts one list height on each side of the visible one, in batches that are
 * short enough not to delay a tap.
 */
export const LIST_WINDOWING_PROPS = { windowSize: 3, maxToRenderPerBatch: 4 } as const;
