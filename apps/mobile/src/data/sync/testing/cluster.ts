import { execFile, execFileSync } from "node:child_process";
import { once } from "node:events";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

const ROLE_NAME = "slowboat";

const readOutput = (command, ...args) => execFileSync(command, args, { encoding: "utf8" }).trim();

/** PostgreSQL must run as an unprivileged user. */
function getClusterUser() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  return { uid: Number(readOutput("id", "-u", "nobody")), gid: Number(readOutput("id", "-g", "nobody")) };
}

async function findFreePort() {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address();
  await once(listener.close(), "close");
  return port;
}

/** Starts a disposable PostgreSQL cluster in a temporary directory, on a free loopback port. */
export async function startCluster() {
  const binaryDirectory = readOutput("pg_config", "--bindir");
  const user = getClusterUser();
  const port = await findFreePort();
  const directory = await mkdtemp(join(tmpdir(), "slowboat-cluster-"));
  const dataOption = `--pgdata=${join(directory, "data")}`;
  const startOptions = ["--log=server.log", `--options=-h 127.0.0.1 -p ${port} -k ''`];
  const runTool = (name, ...args) =>
    promisify(execFile)(join(binaryDirectory, name), args, { ...user, cwd: directory });

  await chown(directory, user.uid, user.gid);
  await runTool("initdb", dataOption, `--username=${ROLE_NAME}`, "--auth=trust", "--no-locale", "--no-sync");
  await runTool("pg_ctl", "start", dataOption, ...startOptions);
  const url = `postgresql://${ROLE_NAME}@127.0.0.1:${port}/postgres`;

  return {
    url,
    directory,
    /** The mode "immediate" is a crash: the next start replays the write-ahead log. */
    restart: (mode) => runTool("pg_ctl", "restart", dataOption, `--mode=${mode}`, ...startOptions),
    dumpDatabase: (databaseUrl) => runTool("pg_dump", "--format=custom", "--file=slowboat.dump", databaseUrl),
    async restoreDatabase(databaseUrl) {
      const name = databaseUrl.split("/").at(-1);
      await runTool("dropdb", `--maintenance-db=${url}`, "--force", name);
      await runTool("createdb", `--maintenance-db=${url}`, "--encoding=UTF8", "--template=template0", name);
      await runTool("pg_restore", "--no-owner", `--dbname=${databaseUrl}`, "slowboat.dump");
    },
    async stop() {
      await runTool("pg_ctl", "stop", dataOption, "--mode=immediate");
      await rm(directory, { recursive: true });
    },
  };
}
