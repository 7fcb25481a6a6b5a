import asyncio

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from windfirm.settings import Settings

SMTP_TIMEOUT_S = 20


def send_mail(settings: Settings, recipient: str, subject: str, body: str) -> None:
    """Sends a plain-text message and blocks until the SMTP server accepts it."""
    config = ConnectionConfig(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_STARTTLS=settings.mail_security == "starttls",
        MAIL_SSL_TLS=settings.mail_security == "tls",
        USE_CREDENTIALS=bool(settings.mail_username),
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Windfirm",
        TIMEOUT=SMTP_TIMEOUT_S,
    )
    message = MessageSchema(
        recipients=[NameEmail("", recipient)], subject=subject, body=body, subtype=MessageType.plain
    )
    asyncio.run(FastMail(config).send_message(message))
