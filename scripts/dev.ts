import concurrently from "concurrently";

const apiPort = process.env.PORT ?? "8000";
const appPort = process.env.APP_PORT ?? "8081";
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://127.0.0.1:${apiPort}`;

console.log(`App: http://localhost:${appPort}\nAPI: ${apiUrl}\n`);

// The app works without the server, so a server failure does not end Metro.
const { result } = concurrently([
  {
    name: "api",
    command: "poetry -C apps/server run python -m dev",
    env: { PORT: apiPort, PYTHONUNBUFFERED: "1" },
  },
  {
    name: "app",
    command: `npm run dev -w @slowboat/mobile -- --port ${appPort}`,
    env: { EXPO_PUBLIC_API_URL: apiUrl },
  },
]);

result.catch(() => {
  process.exitCode = 1;
});
