"""The readiness check."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import literal, select

from slowboat.database import DatabaseSession
from slowboat.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> HealthResponse:
    """Answer 200 when the database responds, and 503 otherwise."""
    await session.exec(select(literal(1)))
    return HealthResponse(status="ok")
