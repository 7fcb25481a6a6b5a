import hmac

from passlib.context import CryptContext

from windfirm.settings import Settings


def hash_password(settings: Settings, password: str) -> str:
    return _create_password_context(settings).hash(password)


def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """Takes as long without a `password_hash`, so that timing reveals no account."""
    if password_hash is None:
        hash_password(settings, password)
        return False
    return _create_password_context(settings).verify(password, password_hash)


def compute_keyed_digest(settings: Settings, text: str) -> str:
    """Returns a digest from which `text`, however short, cannot be found without the secret key."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, text.encode(), "sha256").hexdigest()


def _create_password_context(settings: Settings) -> CryptContext:
    # Plain bcrypt ignores the bytes after the 72nd.
    return CryptContext(
        ["bcrypt_sha256"], bcrypt_sha256__default_rounds=settings.password_hash_rounds
    )
