"""Creates, migrates, seeds and deletes the development data."""

import shutil

from redis import Redis
from sqlalchemy import select

from couvert.auth.models import User
from couvert.core.database import db
from couvert.core.migration import upgrade_database
from dev.app import create_dev_app
from dev.databases import build_database_url, create_database_if_missing, drop_database
from dev.environment import DATA_DIRECTORY, DATABASE_NAME
from dev.seed.logins import seed_logins
from dev.settings import get_redis_url


def prepare_data(should_seed: bool) -> None:
    create_database_if_missing(DATABASE_NAME)
    upgrade_database(build_database_url(DATABASE_NAME))
    with create_dev_app().app_context():
        if should_seed and db.session.scalar(select(User.id).limit(1)) is None:
            print("Seeding the development database…", flush=True)
            seed_logins()


def delete_data() -> None:
    drop_database(DATABASE_NAME)
    shutil.rmtree(DATA_DIRECTORY, ignore_errors=True)
    with Redis.from_url(get_redis_url()) as redis:
        for key in redis.scan_iter(f"{DATABASE_NAME}:*"):
            redis.delete(key)
