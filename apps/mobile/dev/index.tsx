import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";

import { createApp } from "@/create-app";

import { createBrowserServices } from "./browser";
import { createDevCommands } from "./panel/commands";
import { DevFrame } from "./panel/DevFrame";

const services = createBrowserServices();
const commands = createDevCommands(services);
const App = createApp(services);

// Playwright calls the panel's commands through this global.
window.slowboatDev = commands;

function DevApp(): ReactNode {
  return (
    <DevFrame services={services} commands={commands}>
      <App />
    </DevFrame>
  );
}

registerRootComponent(DevApp);
