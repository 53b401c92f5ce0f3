import { spawn } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";

const SERVER_DIRECTORY = join(__dirname, "../../../../../server");
export const SERVER_STARTUP_TIMEOUT_MS = 120_000;

/** jest-expo replaces `fetch` and selects axios's React Native build, so neither can open a socket. */
async function sendRequest(url, options = {}, body = undefined) {
  const [response] = await once(request(url, { ...options, agent: false }).end(body), "response");
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

async function encodeBody({ data, headers }) {
  if (!(data instanceof FormData)) return { body: data, headers: headers.toJSON() };
  const encoded = new Response(data);
  return {
    body: Buffer.from(await encoded.arrayBuffer()),
    headers: { ...headers.toJSON(), "Content-Type": encoded.headers.get("Content-Type") },
  };
}

function waitForUrl(server) {
  return new Promise((resolve, reject) => {
    let output = "";
    server.on("error", reject);
    server.on("exit", (code) => reject(new Error(`The server exited with code=${code}:\n${output}`)));
    server.stderr.on("data", function handleOutput(chunk) {
      output += chunk;
      const url = /running on (http:\S+) /.exec(output)?.[1];
      if (!url) return;
      server.stderr.off("data", handleOutput).resume();
      resolve(url);
    });
  });
}

/** Starts the Python server on a free loopback port, with a temporary database. */
export async function startRealServer() {
  const server = spawn("poetry", ["run", "python", "-m", "dev", "--temporary", "--no-catalog"], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0" },
    stdio: ["ignore", "ignore", "pipe"],
  });
  const serverUrl = await waitForUrl(server);

  return {
    async httpAdapter(config) {
      const { body, headers } = await encodeBody(config);
      const url = `${serverUrl}${config.url}?${new URLSearchParams(config.params)}`;
      const response = await sendRequest(url, { method: config.method, headers }, body);
      const data =
        config.responseType === "arraybuffer"
          ? new Uint8Array(response.body).buffer
          : response.body.toString();
      return { status: response.status, statusText: "", headers: response.headers, data, config };
    },
    async getEmailCode(email) {
      const { body } = await sendRequest(`${serverUrl}/dev/email-codes/${email}`);
      return JSON.parse(body.toString()).code;
    },
    async stop() {
      server.kill();
      await once(server, "exit");
    },
  };
}
