/** A release bundle has no default server, and both platforms block plain http outside development. */
exports.assertApiUrl = function assertApiUrl({ NODE_ENV, EXPO_PUBLIC_API_URL }) {
  if (NODE_ENV === "production" && !EXPO_PUBLIC_API_URL?.startsWith("https://")) {
    throw new Error(
      `A release build requires an https address, but EXPO_PUBLIC_API_URL=${EXPO_PUBLIC_API_URL}`,
    );
  }
};
