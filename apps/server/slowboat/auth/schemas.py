from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints

from slowboat.schemas import Schema

CODE_LENGTH = 6

# EmailStr trims the address and lowercases only its domain.
Email = Annotated[EmailStr, AfterValidator(str.lower)]


class EmailCodeRequest(Schema):
    email: Email


class VerifyRequest(Schema):
    email: Email
    code: Annotated[
        str, StringConstraints(strip_whitespace=True, pattern=rf"^[0-9]{{{CODE_LENGTH}}}$")
    ]


class UserResponse(Schema):
    id: UUID
    email: str
    display_name: str | None


class TokenResponse(Schema):
    access_token: str
    user: UserResponse
