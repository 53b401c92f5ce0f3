"""The HTTP interface: routes, middleware and error handlers, independent of any setting."""

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from slowboat.errors import ErrorResponse, register_error_handlers
from slowboat.health import router as health_router
from slowboat.middleware import BodyLimitMiddleware, RequestLogMiddleware

# FastAPI reads a JSON body before it authenticates, so this limit is much lower than the upload's.
MAX_JSON_BODY_BYTES = 1024 * 1024
GZIP_LEVEL = 4


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Slowboat API",
        version="1.0.0",
        lifespan=lifespan,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    register_error_handlers(app)

    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(BodyLimitMiddleware, max_bytes=MAX_JSON_BODY_BYTES, max_bytes_by_path={})
    app.add_middleware(RequestLogMiddleware)

    app.include_router(health_router)
    return app
