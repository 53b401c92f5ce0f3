"""Domain errors and their mapping to the `{code, message}` response."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from slowboat.schemas import Schema

logger = logging.getLogger(__name__)

MAX_REPORTED_VALIDATION_ERRORS = 5


class ErrorResponse(Schema):
    """`code` selects the app's translated text; `message` is for developers."""

    code: str
    message: str


class ApiError(Exception):
    """Base of the errors that services raise. A subclass sets `status` and `code`."""

    status = HTTPStatus.BAD_REQUEST
    code = "badRequest"
    headers: Mapping[str, str] | None = None


class InvalidRequestError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalidRequest"


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "notFound"


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "conflict"


def build_error_response(
    status: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status, error.code, str(error), error.headers)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = to_camel(HTTPStatus(error.status_code).name.lower())
        return build_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The input is not echoed: it can be large, private or impossible to encode.
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
            for detail in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        return build_error_response(InvalidRequestError.status, InvalidRequestError.code, message)

    @app.exception_handler(ClientDisconnect)
    async def handle_client_disconnect(_: Request, __: ClientDisconnect) -> JSONResponse:
        return build_error_response(ApiError.status, ApiError.code, "The body is incomplete")

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", error)
        return build_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE, "databaseUnavailable", "The database is unavailable"
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return build_error_response(
            HTTPStatus.INTERNAL_SERVER_ERROR, "internalError", "Internal server error"
        )
