import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from "@rnmapbox/maps";
import type { ReactNode } from "react";

import type { MapRendererProps } from "@/components/map/MapFrame";
import { useTheme } from "@/theme";

import { createCircleFeature, createLabelFeatures, createLineFeatures, LABEL_FONT_SIZE } from "./geojson";

export function MapboxLayers({ circle, lines = [], markers }: MapRendererProps): ReactNode {
  const { colors } = useTheme();
  const lineStyle = { lineColor: colors.primary, lineWidth: 3, lineCap: "round", lineJoin: "round" } as const;
  return (
    <>
      {circle && (
        <ShapeSource id="radius" shape={createCircleFeature(circle)}>
          <FillLayer id="radius-fill" style={{ fillColor: colors.primary, fillOpacity: 0.08 }} />
          <LineLayer
            id="radius-outline"
            style={{ lineColor: colors.primary, lineWidth: 1.25, lineDasharray: [3, 2] }}
          />
        </ShapeSource>
      )}
      <ShapeSource id="routes" shape={createLineFeatures(lines)}>
        <LineLayer id="routes-solid" filter={["==", ["get", "isDashed"], false]} style={lineStyle} />
        <LineLayer
          id="routes-dashed"
          filter={["==", ["get", "isDashed"], true]}
          style={{ ...lineStyle, lineDasharray: [0.3, 2.3] }}
        />
        <CircleLayer id="route-points" style={{ circleColor: colors.primary, circleRadius: 4 }} />
      </ShapeSource>
      <ShapeSource id="pins" shape={createLabelFeatures(markers)}>
        <SymbolLayer
          id="pin-labels"
          style={{
            textField: ["get", "label"],
            // An offline area holds only the fonts that its style uses.
            textFont: ["DIN Pro Bold", "Arial Unicode MS Bold"],
            textSize: LABEL_FONT_SIZE,
            textVariableAnchor: ["left", "right", "top", "bottom"],
            textRadialOffset: ["get", "offset"],
            textJustify: "auto",
            textColor: colors.text,
            textHaloColor: colors.mapLand,
            textHaloWidth: 1.5,
          }}
        />
      </ShapeSource>
    </>
  );
}
