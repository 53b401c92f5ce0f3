"""Runs `python -m dev --temporary` in a child process."""

import os
import subprocess
import sys
import time
from contextlib import contextmanager

import httpx

from benchmarks.server import find_free_port
from tests.user_client import LOOPBACK_CLIENT_OPTIONS

STARTUP_TIMEOUT_SECONDS = 120


def wait_until_healthy(url, process):
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        try:
            httpx.get(f"{url}/health", **LOOPBACK_CLIENT_OPTIONS).raise_for_status()
            return
        except httpx.ConnectError:
            time.sleep(0.2)
    raise RuntimeError(f"The dev server did not start: returncode={process.returncode}")


@contextmanager
def run_dev_server(*arguments, **environment):
    """Yield the server's URL, then send SIGTERM and wait for the process to exit."""
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    command = [sys.executable, "-m", "dev", "--temporary", *arguments]
    environment = os.environ | environment | {"HOST": "127.0.0.1", "PORT": str(port)}
    with subprocess.Popen(command, env=environment) as process:
        try:
            wait_until_healthy(url, process)
            yield url
        finally:
            process.terminate()
