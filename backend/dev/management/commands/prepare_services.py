from argparse import ArgumentParser
from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5


def connect_to_maintenance_database() -> psycopg.Connection:
    database = connection.settings_dict
    try:
        return psycopg.connect(
            dbname="postgres",
            host=database["HOST"] or None,
            port=database["PORT"] or None,
            user=database["USER"] or None,
            password=database["PASSWORD"] or None,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            autocommit=True,
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise CommandError(f"PostgreSQL is not reachable at DATABASE_URL: {reason}") from error


def create_database_if_missing(*, recreate: bool) -> None:
    name = connection.settings_dict["NAME"]
    identifier = sql.Identifier(name)
    with connect_to_maintenance_database() as postgres:
        try:
            if recreate:
                postgres.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
            if postgres.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
                postgres.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
        except psycopg.errors.InsufficientPrivilege as error:
            raise CommandError(
                f"The PostgreSQL user in DATABASE_URL needs CREATEDB to create {name!r}."
            ) from error


def check_redis() -> None:
    try:
        redis.from_url(settings.REDIS_URL, socket_timeout=CONNECT_TIMEOUT_SECONDS).ping()
    except redis.RedisError as error:
        raise CommandError(f"Redis is not reachable at REDIS_URL: {error}") from error


class Command(BaseCommand):
    help = "Check PostgreSQL and Redis, create the database if it is missing, and migrate it."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "--recreate-database", action="store_true", help="Drop the database first."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        check_redis()
        create_database_if_missing(recreate=options["recreate_database"])
        call_command("migrate", verbosity=0)
