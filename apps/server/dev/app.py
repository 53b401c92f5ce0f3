"""The application with its development stand-ins."""

import email_validator
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.mailer import ConsoleMailer
from slowboat.errors import NotFoundError
from slowboat.main import configure_logging, create_app
from slowboat.settings import Settings, load_settings

BROWSER_PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_dev_app() -> FastAPI:
    configure_logging()
    # Accepts addresses under the reserved .test domain.
    email_validator.TEST_ENVIRONMENT = True
    mailer = ConsoleMailer()
    app = create_app(load_settings(Settings), mailer)

    @app.get("/dev/email-codes/{email}", include_in_schema=False)
    async def get_email_code(email: str) -> dict[str, str]:
        code = mailer.codes_by_email.get(email.strip().lower())
        if code is None:
            raise NotFoundError(f"No code was sent to email={email!r}")
        return {"code": code}

    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=BROWSER_PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
