"""Creates, checks and deletes the PostgreSQL database and Redis keys of a development stack.

Usage: python -m datastores check|create|delete
"""

import getpass
import os
import sys

import psycopg
import redis
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

DATABASE_URL = os.environ["DATABASE_URL"].replace("postgresql+psycopg:", "postgresql:")
DATABASE_NAME = str(conninfo_to_dict(DATABASE_URL)["dbname"])
ROLE_NAME = conninfo_to_dict(DATABASE_URL).get("user") or getpass.getuser()


def diagnose_connection_error(error: psycopg.OperationalError) -> str:
    # libpq reports no SQLSTATE for a failed connection, so only the message tells the causes apart.
    if f'role "{ROLE_NAME}" does not exist' in str(error):
        return (
            f'PostgreSQL has no role "{ROLE_NAME}": '
            f"run `sudo -u postgres createuser --createdb {ROLE_NAME}`."
        )
    if "authentication failed" in str(error) or "no password supplied" in str(error):
        return (
            f'PostgreSQL refused role "{ROLE_NAME}": '
            "set DATABASE_URL in .env with a valid role and password."
        )
    return "PostgreSQL is unreachable: start it, or set DATABASE_URL in .env."


def connect_to_postgresql() -> psycopg.Connection:
    try:
        return psycopg.connect(DATABASE_URL, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        sys.exit(diagnose_connection_error(error))


def connect_to_redis() -> redis.Redis:
    client = redis.Redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=5)
    try:
        client.ping()
    except (redis.ConnectionError, redis.TimeoutError):
        sys.exit("Redis is unreachable: start it, or set REDIS_URL in .env.")
    return client


def check_datastores() -> None:
    connect_to_postgresql().close()
    connect_to_redis().close()


def create_datastores() -> None:
    check_datastores()
    with connect_to_postgresql() as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [DATABASE_NAME]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        try:
            connection.execute(statement.format(sql.Identifier(DATABASE_NAME)))
        except psycopg.errors.InsufficientPrivilege:
            sys.exit(
                f'PostgreSQL role "{ROLE_NAME}" cannot create databases: '
                f"run `sudo -u postgres psql -c 'ALTER ROLE \"{ROLE_NAME}\" CREATEDB'`."
            )


def delete_datastores() -> None:
    with connect_to_postgresql() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(DATABASE_NAME)))
    with connect_to_redis() as client:
        for key in client.scan_iter(match=f"{os.environ['REDIS_KEY_PREFIX']}:*", count=1000):
            client.delete(key)


COMMANDS = {"check": check_datastores, "create": create_datastores, "delete": delete_datastores}

if __name__ == "__main__":
    COMMANDS[sys.argv[1]]()
