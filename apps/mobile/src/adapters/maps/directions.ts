import type { Coordinates } from "@/domain/geo";

/** Apple Maps accepts its unified URLs from iOS 18.4. */
function supportsUnifiedUrls(iosVersion: string): boolean {
  const [major, minor = 0] = iosVersion.split(".").map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

export function createDirectionsUrl(
  { lat, lon, name }: Coordinates & { name: string },
  platform: { OS: string; Version: string | number },
): string {
  if (platform.OS === "ios") {
    return supportsUnifiedUrls(String(platform.Version))
      ? `https://maps.apple.com/directions?destination=${lat},${lon}`
      : `https://maps.apple.com/?daddr=${lat},${lon}`;
  }
  // Parentheses delimit the label of a geo: URI, and encodeURIComponent leaves them unescaped.
  const label = encodeURIComponent(name).replace(/\(/g, "%28").replace(/\)/g, "%29");
  return `geo:0,0?q=${lat},${lon}(${label})`;
}
