from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from windfirm.api_model import TEXT_PATTERN, ApiModel, ShortText, Timestamp

RESET_CODE_LENGTH = 8

# EmailStr strips surrounding spaces.
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, Field(max_length=200, pattern=TEXT_PATTERN)]
NewPassword = Annotated[Password, Field(min_length=8)]


class User(ApiModel):
    id: UUID
    email: str
    display_name: ShortText
    units: Literal["metric", "imperial"]
    default_wind_speed: float = Field(ge=10, le=60, description="Peak gust in m/s.")
    created_at: Timestamp
    updated_at: Timestamp


class Registration(ApiModel):
    email: Email
    password: NewPassword
    display_name: ShortText = ""


class Credentials(ApiModel):
    email: Email
    password: Password


class AuthSession(ApiModel):
    token: str = Field(description="Sent as a bearer token.")
    user: User


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordReset(ApiModel):
    email: Email
    code: str = Field(pattern=rf"^[0-9]{{{RESET_CODE_LENGTH}}}$")
    new_password: NewPassword
