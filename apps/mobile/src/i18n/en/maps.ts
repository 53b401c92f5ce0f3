export const maps = {
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  cluster: "{{name}} and {{count}} more",
  yourLocation: "You are here",
} as const;
