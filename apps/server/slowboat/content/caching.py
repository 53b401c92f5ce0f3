"""Conditional requests for public content."""

import hashlib
from collections.abc import Callable, Coroutine
from http import HTTPStatus
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute


class ETagRoute(APIRoute):
    """Adds an ETag to a response and answers 304 when the client already has that body."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_conditional_request(request: Request) -> Response:
            response = await handle_request(request)
            entity_tag = f'"{hashlib.blake2b(response.body, digest_size=16).hexdigest()}"'
            # The tag is weak because it identifies the body with and without gzip.
            headers = {
                "ETag": f"W/{entity_tag}",
                "Cache-Control": response.headers.get("Cache-Control", "public, no-cache"),
            }
            if entity_tag in request.headers.get("If-None-Match", ""):
                return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
            response.headers.update(headers)
            return response

        return handle_conditional_request
