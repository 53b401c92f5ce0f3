import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { promisify } from "node:util";

import getPort from "get-port";
import sirv from "sirv";

const ROOT_DIRECTORY = join(__dirname, "../..");
const HEALTH_POLL_INTERVAL_MS = 250;

async function startApi() {
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const server = spawn("poetry", ["-C", "apps/server", "run", "python", "-m", "dev", "--temporary"], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, HOST: "127.0.0.1", PORT: String(port) },
    stdio: ["ignore", "ignore", "pipe"],
  });
  let errorOutput = "";
  server.stderr.on("data", (chunk) => (errorOutput = (errorOutput + chunk).slice(-4_000)));

  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (server.exitCode !== null)
      throw new Error(`The API exited with code=${server.exitCode}:\n${errorOutput}`);
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }
  process.env.API_URL = url;
  return async () => {
    server.kill();
    await once(server, "exit");
  };
}

async function startApp() {
  await promisify(execFile)("npm", ["run", "build:preview", "-w", "@slowboat/mobile"], {
    cwd: ROOT_DIRECTORY,
  });
  const port = await getPort();
  const server = createServer(
    sirv(join(ROOT_DIRECTORY, "apps/mobile/dev/dist-web"), { single: true, etag: true }),
  );
  await once(server.listen(port, "127.0.0.1"), "listening");
  process.env.APP_URL = `http://127.0.0.1:${port}`;
  return () => server.close();
}

/** Serves a production export of the dev entry and a temporary API, unless APP_URL or API_URL names a running one. */
export default async function startServers() {
  const stopApp = process.env.APP_URL ? undefined : await startApp();
  const stopApi = process.env.API_URL ? undefined : await startApi();
  return async () => {
    stopApp?.();
    await stopApi?.();
  };
}
