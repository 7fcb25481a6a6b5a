from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from windfirm.accounts.schemas import User
from windfirm.database import Base, OwnerId


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str]
    units: Mapped[str]
    default_wind_speed: Mapped[float]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    last_changed_at: Mapped[datetime] = mapped_column(doc="The account's latest sync cursor.")

    def to_record(self) -> User:
        return User.model_validate(self, from_attributes=True)


class AuthSessionRow(Base):
    """A token is valid only while its row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]


class ResetCodeRow(Base):
    __tablename__ = "reset_codes"

    owner_id: Mapped[OwnerId]
    code_digest: Mapped[str]
    expires_at: Mapped[datetime]


class RateLimitCounterRow(Base):
    __tablename__ = "rate_limit_counters"

    key_digest: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
