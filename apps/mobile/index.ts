import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import { createNativeServices } from "@/adapters";
import { createApp } from "@/create-app";

registerRootComponent(createApp(createNativeServices()));
