"""The application with its development stand-ins."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from slowboat.main import configure_logging, create_app
from slowboat.settings import Settings, load_settings

BROWSER_PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_dev_app() -> FastAPI:
    configure_logging()
    app = create_app(load_settings(Settings))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=BROWSER_PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
