import type { ReactNode } from "react";
import { Pressable, Text, View } from "react-native";

import type { MapViewProps } from "@/services";

/** The map for Jest. Its root carries the map's props, so a test can read them or fire `mapPress`. */
export function PinList(props: MapViewProps): ReactNode {
  return (
    <View {...props}>
      {props.pins.map(({ id, label, number }) => (
        <Pressable
          key={id}
          testID={`map-pin-${id}`}
          role="button"
          aria-selected={id === props.selectedPinId}
          onPress={() => props.onPinPress?.(id)}
        >
          <Text>{number === undefined ? label : `${number}. ${label}`}</Text>
        </Pressable>
      ))}
    </View>
  );
}
