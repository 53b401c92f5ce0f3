import "./frame.css";

import type { ReactNode } from "react";
import { useStore } from "zustand";

import type { Services } from "@/services";

import { devSettings } from "../browser/settings";
import { FAKE_EMAIL_CODE } from "../fake-api/accounts/auth";
import type { DevCommands } from "./commands";
import { Gallery } from "./Gallery";

const SWITCHES = [
  ["isOffline", "Offline"],
  ["hasApiDelay", "Slow API"],
  ["hasApiError", "API errors"],
  ["usesFakeApi", `Fake API (code ${FAKE_EMAIL_CODE})`],
  ["hasDatabaseDelay", "Slow database"],
  ["hasDatabaseError", "Database errors"],
] as const;

const isGallery = window.location.pathname === "/gallery";

function DevPanel({ commands }: { commands: DevCommands }): ReactNode {
  const settings = useStore(devSettings);
  return (
    <aside className="dev-panel">
      <strong>Dev panel</strong>
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={settings[name]}
            onChange={(event) => commands.changeSettings({ [name]: event.target.checked })}
          />
          {label}
        </label>
      ))}
      <button onClick={() => commands.loadSampleTrip({ kind: "showcase" })}>Load a sample trip</button>
      <button onClick={() => commands.loadSampleTrip({ kind: "large" })}>Load a large trip</button>
      <button onClick={commands.resetApp}>Reset all data</button>
      <a href={isGallery ? "/" : "/gallery"}>{isGallery ? "Open the app" : "Component gallery"}</a>
    </aside>
  );
}

/** Shows the app alone at phone width, and beside the dev panel in a wide window. */
export function DevFrame({
  services,
  commands,
  children,
}: {
  services: Services;
  commands: DevCommands;
  children: ReactNode;
}): ReactNode {
  return (
    <div className="dev-frame">
      <main className="dev-phone">{isGallery ? <Gallery services={services} /> : children}</main>
      <DevPanel commands={commands} />
    </div>
  );
}
