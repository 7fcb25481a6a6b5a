"""Checks that Redis and PostgreSQL answer, and creates the database of DATABASE_URL if missing."""

import argparse
import os
import sys

import psycopg
import redis
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def create_database(database_url: str, drop_existing: bool) -> None:
    name = str(conninfo_to_dict(database_url)["dbname"])
    identifier = sql.Identifier(name)
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        if drop_existing:
            connection.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier)
            )
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    try:
        redis.Redis.from_url(os.environ["REDIS_URL"]).ping()
    except redis.RedisError as error:
        sys.exit(f"Redis is not available: start it or set REDIS_URL ({error})")
    try:
        create_database(os.environ["DATABASE_URL"], arguments.reset)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not available: start it or set DATABASE_URL ({cause})")


if __name__ == "__main__":
    main()
