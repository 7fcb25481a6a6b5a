"""Runs the migrations on DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import windfirm.app  # noqa: F401  Registers every model with Base.
from windfirm.database import Base
from windfirm.settings import DatabaseSettings

engine = create_engine(DatabaseSettings().sqlalchemy_url, poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
