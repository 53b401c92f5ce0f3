import { randomUUID } from "node:crypto";

import type { Device } from "./device";

async function requestApi(method: string, path: string, body?: object, accessToken = "") {
  const response = await fetch(process.env.API_URL + path, {
    method,
    headers: { "Content-Type": "application/json", Authorization: `Bearer ${accessToken}` },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} returned status=${response.status}`);
  return response.status === 204 ? null : response.json();
}

/** Tests share one server, so each needs addresses of its own. */
export function createEmailAddress(displayName: string) {
  return `${displayName.toLowerCase()}.${randomUUID().slice(0, 8)}@example.com`;
}

export async function readEmailCode(email: string): Promise<string> {
  return (await requestApi("GET", `/dev/email-codes/${email}`)).code;
}

export async function submitEmail(device: Device, email: string) {
  await device.getByTestId("sign-in-email").fill(email);
  await device.pressTestId("form-submit");
  await device.getByTestId("sign-in-code").waitFor();
}

/** Completes the open sign-in screen for an account that exists. */
export async function completeSignIn(device: Device, email: string) {
  await submitEmail(device, email);
  await device.getByTestId("sign-in-code").fill(await readEmailCode(email));
}

/** Completes the open sign-in screen with a new account, and returns its address. */
export async function completeSignUp(device: Device, displayName: string) {
  const email = createEmailAddress(displayName);
  await completeSignIn(device, email);
  await device.getByTestId("sign-in-name").fill(displayName);
  await device.pressTestId("form-submit");
  await device.getByTestId("sign-in-screen").waitFor({ state: "hidden" });
  return email;
}

/** Shares the guest's open trip from its Members tab, and returns the invite code as displayed. */
export async function shareTrip(device: Device, displayName = "Alex") {
  await device.pressTestId("section-members");
  await device.pressTestId("create-invite");
  await completeSignUp(device, displayName);
  return device.getByTestId("invite-code").innerText();
}

/** Joins from a guest's Trips tab. Claims the name-only member `displayName`, whom the trip must have. */
export async function joinTrip(device: Device, code: string, displayName = "Mia") {
  await device.pressTestId("join-trip");
  await device.getByTestId("join-code").fill(code);
  await device.pressTestId("form-submit");
  await completeSignUp(device, displayName);
  await device.pressTestId(`claim-${displayName}`);
  await device.pressTestId("accept-invite");
  await device.getByTestId("section-itinerary").waitFor();
}

/** Adds a member with a new account through the API, for a test that needs no device of theirs. */
export async function joinWithoutDevice(code: string, displayName: string) {
  const email = createEmailAddress(displayName);
  await requestApi("POST", "/auth/email-code", { email });
  const { accessToken } = await requestApi("POST", "/auth/verify", {
    email,
    code: await readEmailCode(email),
  });
  await requestApi("PATCH", "/account", { displayName }, accessToken);
  await requestApi("POST", "/invites/join", { code }, accessToken);
  return email;
}

/** Sets the stored token's expiry to 1970, for the next launch. The server answers it with its usual 401. */
export async function expireStoredToken(device: Device) {
  const storageKey = "secure/auth";
  const auth = JSON.parse(await device.page.evaluate((key) => localStorage.getItem(key), storageKey));
  const [header, , signature] = auth.state.accessToken.split(".");
  const claims = Buffer.from(JSON.stringify({ sub: auth.state.account.id, exp: 0 })).toString("base64url");
  auth.state.accessToken = [header, claims, signature].join(".");
  await device.page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [storageKey, JSON.stringify(auth)],
  );
}
