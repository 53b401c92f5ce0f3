"""Configuration, read from the environment."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

from fastapi import Depends, Request
from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_JWT_SECRET_LENGTH = 32


class DatabaseSettings(BaseSettings):
    """The subset that migrations and the command line need."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)]


class Settings(DatabaseSettings):
    jwt_secret: Annotated[SecretStr, Field(min_length=MIN_JWT_SECRET_LENGTH)]
    document_directory: Path


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", env_ignore_empty=True)

    host: str
    port: int = 587
    sender: str
    username: str | None = None
    password: SecretStr | None = None
    security: Literal["starttls", "tls", "none"] = "starttls"


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class`, or exit with the name of each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config.get("env_prefix", "")
        problems = [
            f"{prefix}{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        ]
        raise SystemExit(f"Invalid environment. {'; '.join(problems)}") from None


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
