"""`python -m tests.restartable_server` serves the app's Jest tests, which kill and restart it.

It creates a temporary database and document directory and prints their locations as one JSON line.
Each line on stdin starts a worker on a free loopback port. The end of stdin removes everything.
"""

import json
import os
import signal
import sys
from multiprocessing import Process, active_children
from tempfile import TemporaryDirectory

import uvicorn

from dev.__main__ import DEVELOPMENT_JWT_SECRET
from dev.app import create_dev_app
from dev.database import DatabaseSetupError, create_temporary_database


def run_worker():
    uvicorn.run(create_dev_app, factory=True, host="127.0.0.1", port=0)


def supervise_workers():
    with (
        create_temporary_database() as database_url,
        TemporaryDirectory(prefix="slowboat-documents-") as document_directory,
    ):
        os.environ.update(
            DATABASE_URL=database_url,
            DOCUMENT_DIRECTORY=document_directory,
            JWT_SECRET=DEVELOPMENT_JWT_SECRET,
        )
        locations = {"databaseUrl": database_url, "documentDirectory": document_directory}
        print(json.dumps(locations), flush=True)
        try:
            for _ in sys.stdin:
                Process(target=run_worker).start()
        finally:
            for worker in active_children():
                worker.kill()
                worker.join()


if __name__ == "__main__":
    # The default SIGTERM action would skip the cleanup.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        supervise_workers()
    except DatabaseSetupError as error:
        sys.exit(str(error))
