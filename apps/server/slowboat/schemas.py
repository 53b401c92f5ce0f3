"""Building blocks for request and response bodies."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

# PostgreSQL stores NUL in neither text nor jsonb, so every client string must match this.
NO_NUL_PATTERN = r"^[^\x00]*$"


class Schema(BaseModel):
    """A model whose fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )
