import "../global.css";

import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ComponentType } from "react";

import { ServicesContext, type Services } from "@/services";

const routes = require.context("./app", true, /\.tsx$/);

export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  return function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}
