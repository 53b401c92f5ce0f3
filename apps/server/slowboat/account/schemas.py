from typing import Annotated

from pydantic import ConfigDict

from slowboat.schemas import Schema, constrain_text
from slowboat.sync.record_data import MAX_DISPLAY_NAME_LENGTH


class UpdateAccountRequest(Schema):
    model_config = ConfigDict(str_strip_whitespace=True)

    display_name: Annotated[str, constrain_text(MAX_DISPLAY_NAME_LENGTH)]
