"""The HTTP interface: routes, middleware and error handlers, independent of any setting."""

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware
from starlette.types import Lifespan

from slowboat.account.router import router as account_router
from slowboat.auth.router import router as auth_router
from slowboat.content.router import router as content_router
from slowboat.documents.router import router as documents_router
from slowboat.errors import ErrorResponse, register_error_handlers
from slowboat.health import router as health_router
from slowboat.invites.router import router as invites_router
from slowboat.middleware import RequestLogMiddleware
from slowboat.sync.router import router as sync_router
from slowboat.trips.router import router as trips_router

# FastAPI reads a JSON body before it authenticates, so this limit is much lower than the upload's.
MAX_JSON_BODY_BYTES = 1024 * 1024
GZIP_LEVEL = 4
GZIP_EXCLUDED_TYPES = (*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf", "image/heic")


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Slowboat API",
        version="1.0.0",
        lifespan=lifespan,
        max_body_size=MAX_JSON_BODY_BYTES,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    register_error_handlers(app)

    app.add_middleware(
        GZipMiddleware, compresslevel=GZIP_LEVEL, exclude_content_types=GZIP_EXCLUDED_TYPES
    )
    app.add_middleware(RequestLogMiddleware)

    app.include_router(health_router)
    app.include_router(content_router)
    app.include_router(auth_router)
    app.include_router(account_router)
    app.include_router(sync_router)
    app.include_router(trips_router)
    app.include_router(invites_router)
    app.include_router(documents_router)
    return app
