"""Application factories. In production, `uvicorn --factory` calls `create_production_app`."""

import gc
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from slowboat.api import create_api
from slowboat.auth.mailer import Mailer, SmtpMailer
from slowboat.clock import Clock, get_system_time
from slowboat.database import open_database
from slowboat.jobs import run_scheduler
from slowboat.settings import Settings, SmtpSettings, load_settings
from slowboat.sync.events import run_event_broker


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s %(message)s")
    logging.getLogger("slowboat").setLevel(logging.INFO)
    # RequestLogMiddleware replaces the access log, which includes query strings.
    logging.getLogger("uvicorn.access").disabled = True


@asynccontextmanager
async def open_resources(
    app: FastAPI, settings: Settings, mailer: Mailer, clock: Clock
) -> AsyncIterator[None]:
    """Start what a worker needs while it serves, and expose it to dependencies on `app.state`."""
    settings.document_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    async with (
        open_database(settings.database_url) as session_factory,
        run_event_broker(settings.database_url) as event_broker,
    ):
        app.state.settings = settings
        app.state.mailer = mailer
        app.state.clock = clock
        app.state.session_factory = session_factory
        app.state.event_broker = event_broker
        with run_scheduler(settings, session_factory, clock):
            yield


def create_app(settings: Settings, mailer: Mailer, *, clock: Clock = get_system_time) -> FastAPI:
    return create_api(lambda app: open_resources(app, settings, mailer, clock))


def create_production_app() -> FastAPI:
    configure_logging()
    app = create_app(load_settings(Settings), SmtpMailer(load_settings(SmtpSettings)))
    # A full collection would otherwise stall a request to traverse every imported module.
    gc.collect()
    gc.freeze()
    return app
