import { FONT_FAMILIES } from "@slowboat/tokens";
import type { ReactNode } from "react";
import { Text as SvgText } from "react-native-svg";

import {
  containsRectangle,
  createRectangle,
  expandRectangle,
  getRectangleCenter,
  intersectsPolyline,
  intersectsRectangle,
  layoutLabels,
  projectToScreen,
  type Coordinates,
  type LabelPlacement,
  type Point,
  type Rectangle,
} from "@/domain/geo";
import { truncateText } from "@/domain/text";
import { getCountryName } from "@/i18n";
import { useTheme } from "@/theme";

import type { MapRendererProps } from "./MapFrame";
import { RadiusCircle, RouteLines } from "./OutlineShapes";

const MAX_LABEL_LENGTH = 20;
/** SVG text cannot be measured before it is drawn, so `characterWidth` is a generous average. */
const PIN_FONT = { size: 12, height: 16, characterWidth: 6.9 };
const COUNTRY_FONT = { size: 10, height: 20, characterWidth: 9 };
const EDGE_MARGIN = 6;
const BASELINE_OFFSET = 4;
const COUNTRY_LABEL_ZOOMS = { min: 3, max: 7 };
const COUNTRY_LABEL_POSITIONS: Record<string, Coordinates> = {
  VN: { lat: 21.75, lon: 105.1 },
  TH: { lat: 15.6, lon: 101.4 },
  LA: { lat: 19.5, lon: 102.8 },
  KH: { lat: 12.7, lon: 104.95 },
  MY: { lat: 4.3, lon: 102.1 },
  ID: { lat: -1.4, lon: 113.5 },
  PH: { lat: 12.6, lon: 122.4 },
  MM: { lat: 21.3, lon: 96.2 },
};

function shortenLabel(label: string): string {
  const shortLabel = truncateText(label, MAX_LABEL_LENGTH);
  return shortLabel === label ? label : `${shortLabel.trimEnd()}…`;
}

function PinLabel({
  text,
  placement: { side, box },
}: {
  text: string;
  placement: LabelPlacement;
}): ReactNode {
  const { colors } = useTheme();
  const center = getRectangleCenter(box);
  const alignments = {
    right: { x: box.left, textAnchor: "start" },
    left: { x: box.right, textAnchor: "end" },
    above: { x: center.x, textAnchor: "middle" },
    below: { x: center.x, textAnchor: "middle" },
  } as const;
  const textProps = {
    ...alignments[side],
    y: center.y + BASELINE_OFFSET,
    fontFamily: FONT_FAMILIES[700],
    fontSize: PIN_FONT.size,
  };
  return (
    <>
      <SvgText {...textProps} fill="none" stroke={colors.mapLand} strokeWidth={3.5} strokeLinejoin="round">
        {text}
      </SvgText>
      <SvgText {...textProps} fill={colors.text}>
        {text}
      </SvgText>
    </>
  );
}

function CountryLabels({
  camera,
  viewport,
  obstacles,
  polylines,
}: Pick<MapRendererProps, "camera" | "viewport"> & {
  obstacles: Rectangle[];
  polylines: Point[][];
}): ReactNode {
  const { colors } = useTheme();
  if (camera.zoom < COUNTRY_LABEL_ZOOMS.min || camera.zoom > COUNTRY_LABEL_ZOOMS.max) return null;
  return Object.entries(COUNTRY_LABEL_POSITIONS).map(([country, position]) => {
    const name = getCountryName(country).toUpperCase();
    const center = projectToScreen(position, camera, viewport);
    const box = createRectangle(center, {
      width: name.length * COUNTRY_FONT.characterWidth,
      height: COUNTRY_FONT.height,
    });
    const isFree =
      containsRectangle(viewport.visibleArea, box) &&
      !obstacles.some((obstacle) => intersectsRectangle(box, obstacle)) &&
      !polylines.some((points) => intersectsPolyline(box, points));
    return (
      isFree && (
        <SvgText
          key={country}
          x={center.x}
          y={center.y + BASELINE_OFFSET}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES[600]}
          fontSize={COUNTRY_FONT.size}
          letterSpacing={1.4}
          fill={colors.textSecondary}
        >
          {name}
        </SvgText>
      )
    );
  });
}

/** Draws the circle, the lines, and every label that has room. */
export function OutlineAnnotations(props: MapRendererProps): ReactNode {
  const { camera, viewport, markers, controlBoxes, lines = [] } = props;
  const polylines = lines.map(({ coordinates }) =>
    coordinates.map((point) => projectToScreen(point, camera, viewport)),
  );
  const obstacles = [...controlBoxes, ...markers.map(({ box }) => box)];
  const labels = markers
    .filter(({ kind }) => kind !== "count")
    .sort((first, second) => Number(second.isSelected) - Number(first.isSelected))
    .map(({ pin, box }) => {
      const text = shortenLabel(pin.label);
      return {
        id: pin.id,
        text,
        marker: box,
        width: text.length * PIN_FONT.characterWidth,
        height: PIN_FONT.height,
      };
    });
  const placements = layoutLabels(labels, {
    area: expandRectangle(viewport.visibleArea, -EDGE_MARGIN),
    obstacles,
    polylines,
  });
  const labelBoxes = placements.flatMap((placement) => placement?.box ?? []);

  return (
    <>
      <RadiusCircle {...props} />
      <CountryLabels
        camera={camera}
        viewport={viewport}
        obstacles={[...obstacles, ...labelBoxes]}
        polylines={polylines}
      />
      <RouteLines
        lines={lines.map(({ isDashed }, index) => ({ points: polylines[index], isDashed }))}
        size={viewport}
      />
      {placements.map(
        (placement, index) =>
          placement && <PinLabel key={labels[index].id} text={labels[index].text} placement={placement} />,
      )}
    </>
  );
}
