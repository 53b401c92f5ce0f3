"""`python -m dev` prepares a database and serves the API with development stand-ins."""

import os
import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn

from dev.catalog import publish_development_catalog
from dev.database import (
    DatabaseSetupError,
    create_temporary_database,
    get_database_url,
    prepare_database,
)

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DOCUMENT_DIRECTORY = SERVER_DIRECTORY / ".data" / "documents"
DEVELOPMENT_JWT_SECRET = "development-only-secret-that-signs-local-tokens"


def run_dev_server(
    host: Annotated[str, typer.Option(envvar="HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    temporary: Annotated[
        bool, typer.Option(help="Use a new database and document directory; drop both on exit.")
    ] = False,
    catalog: Annotated[bool, typer.Option(help="Publish the catalog at startup.")] = True,
) -> None:
    # The default SIGTERM action would end the process without unwinding the ExitStack.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))

    with ExitStack() as stack:
        if temporary:
            database_url = stack.enter_context(create_temporary_database())
            os.environ["DOCUMENT_DIRECTORY"] = stack.enter_context(
                TemporaryDirectory(prefix="slowboat-documents-")
            )
        else:
            database_url = get_database_url()
            prepare_database(database_url)
            os.environ.setdefault("DOCUMENT_DIRECTORY", str(DEFAULT_DOCUMENT_DIRECTORY))
        os.environ["DATABASE_URL"] = database_url
        if catalog:
            publish_development_catalog()
        os.environ.setdefault("JWT_SECRET", DEVELOPMENT_JWT_SECRET)
        # Runs first on exit, so that a repeated SIGTERM cannot interrupt the cleanup.
        stack.callback(signal.signal, signal.SIGTERM, signal.SIG_IGN)

        uvicorn.run(
            "dev.app:create_dev_app",
            factory=True,
            host=host,
            port=port,
            reload=not temporary,
            reload_dirs=None if temporary else [str(SERVER_DIRECTORY / "slowboat")],
        )


if __name__ == "__main__":
    try:
        typer.run(run_dev_server)
    except DatabaseSetupError as error:
        sys.exit(str(error))
