"""Access tokens."""

from datetime import datetime, timedelta
from functools import lru_cache
from http import HTTPStatus
from types import MappingProxyType
from uuid import UUID

import jwt
from pydantic import SecretStr

from slowboat.errors import ApiError

ALGORITHM = "HS256"
# Longer than the longest trip (120 days), which can be spent entirely offline.
TOKEN_LIFETIME = timedelta(days=180)
TOKEN_CACHE_SIZE = 1024


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"
    headers = MappingProxyType({"WWW-Authenticate": "Bearer"})


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def create_access_token(user_id: UUID, secret: SecretStr, *, now: datetime) -> str:
    claims = {"sub": str(user_id), "iat": now, "exp": now + TOKEN_LIFETIME}
    return jwt.encode(claims, load_signing_key(secret), ALGORITHM)


@lru_cache(maxsize=TOKEN_CACHE_SIZE)
def decode_access_token(token: str, secret: SecretStr) -> tuple[UUID, int]:
    """Verify the signature of `token`, and return its user id and its expiry in epoch seconds."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(secret),
            algorithms=[ALGORITHM],
            # PyJWT compares with the system time; `verify_access_token` checks the expiry.
            options={"require": ["sub", "exp"], "verify_exp": False, "verify_iat": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The access token is invalid") from error
    return UUID(claims["sub"]), claims["exp"]


def verify_access_token(token: str, secret: SecretStr, *, now: datetime) -> UUID:
    """Return the user id in `token`, or raise UnauthorizedError."""
    user_id, expiry_seconds = decode_access_token(token, secret)
    if expiry_seconds <= now.timestamp():
        raise UnauthorizedError("The access token has expired")
    return user_id
