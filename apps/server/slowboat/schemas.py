"""Building blocks for request and response bodies."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

# PostgreSQL stores NUL in neither text nor jsonb, so every client string must match this.
NO_NUL_PATTERN = r"^[^\x00]*$"

# The id of a trip, member or document. Devices generate ids, so the server treats them as opaque.
EntityId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


def constrain_text(max_length: int, *, min_length: int = 1) -> StringConstraints:
    """Return constraints for client text. Lengths count code points."""
    return StringConstraints(min_length=min_length, max_length=max_length, pattern=NO_NUL_PATTERN)


class Schema(BaseModel):
    """A model whose fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )
