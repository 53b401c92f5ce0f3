import { Stack } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { CurrentTripProvider } from "@/features/trips";
import { useTheme } from "@/theme";

const FORM_ROUTE_PATTERN = /(^|\/)(new|edit|sign-in|join)$/;
const TRIP_ROUTE_PREFIX = "trips/[tripId]/";

interface ScreenLayoutProps {
  route: { name: string; params?: { tripId?: string } };
  children: ReactElement;
}

function provideCurrentTrip({ route: { name, params }, children }: ScreenLayoutProps): ReactElement {
  if (!name.startsWith(TRIP_ROUTE_PREFIX) || !params?.tripId) return children;
  return (
    <CurrentTripProvider key={params.tripId} tripId={params.tripId}>
      {children}
    </CurrentTripProvider>
  );
}

/** The app's only stack: mounting nested navigators would delay every opening of a trip. */
export function AppStack(): ReactNode {
  const { colors } = useTheme();
  // Forms are pushed, not presented as native modals, which would cover the app's sheets and toasts.
  return (
    <Stack
      screenLayout={provideCurrentTrip}
      screenOptions={({ route }) => ({
        headerShown: false,
        // By default iOS 26 goes back on a swipe from anywhere, which competes with panning a map or an image.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colors.screen },
        animation: FORM_ROUTE_PATTERN.test(route.name) ? "slide_from_bottom" : "default",
      })}
    />
  );
}
