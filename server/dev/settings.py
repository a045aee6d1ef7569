"""Settings for development and tests. The keys are public and protect nothing."""

import base64
import os
from pathlib import Path

from couvert.core.config import Settings
from couvert.swiss_payments.iban import create_iban

DEFAULT_DATABASE_URL = "postgresql:///couvert_dev"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL", DEFAULT_REDIS_URL)


FIXED_VALUES: dict[str, object] = {
    "encryption_keys": {1: base64.b64encode(b"development-only encryption key.").decode()},
    "lookup_key": base64.b64encode(b"development-only lookup key.....").decode(),
    "secret_key": "development-only secret key.....",
    "scanning_centre_token": "development-only-scanning-centre-token",
    "metrics_token": "development-only-metrics-token..",
    "postbox_domain": "couvert.example",
    "mail_from": "no-reply@couvert.example",
    "operator_email": "operator@office.couvert.example",
    "operator_name": "Couvert AG",
    "operator_street": "Postgasse",
    "operator_building_number": "7",
    "operator_postal_code": "3011",
    "operator_town": "Bern",
    "operator_vat_number": "CHE-123.456.788",
    "app_store_url": "https://www.couvert.example/app/ios",
    "play_store_url": "https://www.couvert.example/app/android",
    "help_url": "https://www.couvert.example/{language}/help",
    "terms_url": "https://www.couvert.example/{language}/terms",
    "privacy_url": "https://www.couvert.example/{language}/privacy",
    "collection_iban": "CH6307990000471100815",
    "collection_qr_iban": "CH0331990000471100815",
    "billing_iban": create_iban("CH", "31990000471100900"),
    "billing_account_iban": create_iban("CH", "07990000471100900"),
}


def create_settings(database_url: str, storage_directory: Path, **overrides: object) -> Settings:
    return Settings.model_validate(
        {
            **FIXED_VALUES,
            "database_url": database_url,
            "redis_url": get_redis_url(),
            "storage_directory": storage_directory,
            **overrides,
        }
    )
