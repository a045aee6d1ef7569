"""Prints one line for each missing prerequisite, and fails: `python -m dev.prerequisites`."""

import io
from contextlib import redirect_stdout
from importlib import import_module

import psycopg
from redis import Redis, RedisError
from sqlalchemy import make_url

from couvert.extraction.imaging.tesseract import TesseractUnavailableError, find_data_directory
from dev.databases import connect_to_server
from dev.settings import get_database_url, get_redis_url


def check_postgresql() -> str | None:
    try:
        connect_to_server().close()
    except psycopg.OperationalError as error:
        url, reason = make_url(get_database_url()), str(error).splitlines()[0]
        return f"PostgreSQL is unreachable at DATABASE_URL {url}: {reason}"
    return None


def check_redis() -> str | None:
    try:
        Redis.from_url(get_redis_url(), socket_timeout=2, retry=None).ping()
    except RedisError as error:
        return f"Redis is unreachable at REDIS_URL: {error}"
    return None


def check_tesseract() -> str | None:
    try:
        find_data_directory()
    except TesseractUnavailableError as error:
        return f"Tesseract is not ready: {error}"
    return None


def check_pango() -> str | None:
    try:
        with redirect_stdout(io.StringIO()):
            import_module("weasyprint")
    except OSError:
        return "Pango is missing: WeasyPrint cannot load its libraries."
    return None


def main() -> None:
    checks = (check_postgresql, check_redis, check_tesseract, check_pango)
    if messages := [message for check in checks if (message := check())]:
        raise SystemExit("\n".join(messages))


if __name__ == "__main__":
    main()
