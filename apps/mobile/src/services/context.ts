import { createContext, useContext } from "react";

import type { CoreServices } from "./core";
import type { DocumentServices } from "./documents";
import type { MapServices } from "./maps";
import type { ReminderServices } from "./reminders";
import type { SyncServices } from "./sync";

/** Everything that needs a device. Each entry point passes its implementation to `createApp`. */
export type Services = CoreServices & DocumentServices & MapServices & ReminderServices & SyncServices;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider");
  return services;
}

/** Returns a getter that creates one value per `Services`, so each test or simulated device has its own state. */
export function memoizePerServices<Value extends object>(
  createValue: (services: Services) => Value,
): (services: Services) => Value {
  const values = new WeakMap<Services, Value>();
  return (services) => {
    const value = values.get(services) ?? createValue(services);
    values.set(services, value);
    return value;
  };
}
