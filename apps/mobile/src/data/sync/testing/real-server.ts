import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

import { createNetworkError } from "./device";
import { sendAxiosRequest, sendRequest } from "./http";

const SERVER_DIRECTORY = join(__dirname, "../../../../../server");
const WORKER_STARTUP_PATTERN = /Started server process \[(\d+)\].*?running on (http:\S+) /s;
export const SERVER_STARTUP_TIMEOUT_MS = 120_000;

/** Returns the match of `pattern` in what `childProcess` writes to `stream` from now on. */
function waitForOutput(childProcess, stream, pattern) {
  return new Promise((resolve, reject) => {
    let output = "";
    const handleClose = (code) => reject(new Error(`The server exited with code=${code}:\n${output}`));
    childProcess.on("error", reject).on("close", handleClose);
    stream.on("data", function handleOutput(chunk) {
      output += chunk;
      const match = pattern.exec(output);
      if (!match) return;
      childProcess.off("error", reject).off("close", handleClose);
      stream.off("data", handleOutput).resume();
      resolve(match);
    });
  });
}

/** Starts the Python server on a free loopback port, with a temporary database and document directory. */
export async function startRealServer(environment = {}) {
  const supervisor = spawn("poetry", ["run", "python", "-m", "tests.restartable_server"], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  let worker = null;

  async function startWorker() {
    supervisor.stdin.write("\n");
    const [, pid, url] = await waitForOutput(supervisor, supervisor.stderr, WORKER_STARTUP_PATTERN);
    worker = { pid: Number(pid), url };
  }

  function killWorker() {
    process.kill(worker.pid, "SIGKILL");
    worker = null;
  }

  await startWorker();
  const [, locationsJson] = await waitForOutput(supervisor, supervisor.stdout, /^(\{.*\})\n/m);

  return {
    ...JSON.parse(locationsJson),
    startWorker,
    killWorker,
    async httpAdapter(config) {
      // Another process can take the port of a killed worker.
      if (!worker) throw createNetworkError();
      return sendAxiosRequest(worker.url, config);
    },
    /** Sends `config` and kills the worker at `killStage`, so that no response arrives. */
    killDuringRequest(config, killStage) {
      return sendAxiosRequest(worker.url, config, (stage) => {
        if (stage !== killStage) return;
        killWorker();
        throw createNetworkError();
      });
    },
    async getEmailCode(email) {
      const { body } = await sendRequest(`${worker.url}/dev/email-codes/${email}`);
      return JSON.parse(body.toString()).code;
    },
    async stop() {
      supervisor.stdin.end();
      await once(supervisor, "exit");
    },
  };
}
