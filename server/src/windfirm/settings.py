"""Settings, read from environment variables of the same names in upper case."""

from typing import Literal

from pydantic import DirectoryPath, EmailStr, Field, RedisDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class DatabaseSettings(BaseSettings):
    """The part of the settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")


class Settings(DatabaseSettings):
    redis_url: RedisDsn = Field(repr=False)
    secret_key: SecretStr = Field(min_length=32)
    files_directory: DirectoryPath

    mail_server: str
    mail_from: EmailStr
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")

    cors_origins: list[str] = Field(default_factory=list)
    password_hash_rounds: int = Field(default=12, ge=4, le=31)
    max_attempts_per_address: int = Field(default=100, ge=1)
    job_redispatch_interval_s: float = Field(default=20, gt=0)

    @property
    def redis_key_prefix(self) -> str:
        """Keeps deployments apart on one Redis server, whose channels ignore the database index."""
        return f"windfirm:{self.sqlalchemy_url.database}:"
