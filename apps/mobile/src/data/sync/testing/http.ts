import { once } from "node:events";
import { request } from "node:http";
import { buffer } from "node:stream/consumers";
import { setTimeout } from "node:timers/promises";

import { createNetworkError } from "./device";

/** Long enough for the server to start on a request, and too short to finish a large one. */
const PROCESSING_DELAY_MS = 15;

async function encodeBody({ data = "", headers }) {
  if (!(data instanceof FormData)) return { body: Buffer.from(data), headers: headers.toJSON() };
  const encoded = new Response(data);
  return {
    body: Buffer.from(await encoded.arrayBuffer()),
    headers: { ...headers.toJSON(), "Content-Type": encoded.headers.get("Content-Type") },
  };
}

async function writeBodyInStages(outgoing, body, onStage) {
  const middleIndex = Math.floor(body.length / 2);
  outgoing.write(body.subarray(0, middleIndex));
  await setTimeout(PROCESSING_DELAY_MS);
  await onStage("receiving");
  outgoing.end(body.subarray(middleIndex));
  await setTimeout(PROCESSING_DELAY_MS);
  await onStage("processing");
}

/**
 * jest-expo replaces `fetch` and selects axios's React Native build, so neither can open a socket.
 * `onStage` is awaited while the server is "receiving", "processing" and "answering" the request.
 */
export async function sendRequest(url, { body = undefined, onStage = undefined, ...options } = {}) {
  const outgoing = request(url, { ...options, agent: false });
  // An error after the response has started also fails the read of its body.
  outgoing.on("error", () => {});
  const [[response]] = await Promise.all([
    once(outgoing, "response"),
    onStage ? writeBodyInStages(outgoing, body, onStage) : outgoing.end(body),
  ]);
  await onStage?.("answering");
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

export async function sendAxiosRequest(baseUrl, config, onStage = undefined) {
  const url = `${baseUrl}${config.url}?${new URLSearchParams(config.params)}`;
  const options = { method: config.method, onStage, ...(await encodeBody(config)) };
  const { status, headers, body } = await sendRequest(url, options).catch(() => {
    throw createNetworkError();
  });
  const data = config.responseType === "arraybuffer" ? new Uint8Array(body).buffer : body.toString();
  return { status, statusText: "", headers, data, config };
}
