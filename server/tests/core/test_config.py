import json

import pytest

from couvert.core.config import ProductionSettings, load_settings
from dev.settings import FIXED_VALUES

TRANSACTION_ACCOUNT_VARIABLES = ("COLLECTION_IBAN", "COLLECTION_QR_IBAN", "PAYMENT_SPOOL_DIRECTORY")


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, tmp_path):
    values = {
        **FIXED_VALUES,
        "encryption_keys": json.dumps(FIXED_VALUES["encryption_keys"]),
        "database_url": "postgresql:///couvert",
        "redis_url": "redis://localhost",
        "storage_directory": str(tmp_path),
        "letter_spool_directory": str(tmp_path),
        "public_base_url": "https://couvert.example",
        "payment_spool_directory": str(tmp_path),
        "mail_relay_host": "localhost",
    }
    for name, value in values.items():
        monkeypatch.setenv(name.upper(), value)


def test_keys_are_decoded_from_base64():
    settings = load_settings(ProductionSettings)

    assert settings.encryption_keys == {1: b"development-only encryption key."}


@pytest.mark.parametrize("name", ["ENCRYPTION_KEYS", "LOOKUP_KEY", "SECRET_KEY"])
def test_missing_variable_stops_the_start_and_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings(ProductionSettings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("LOOKUP_KEY", "c2hvcnQ="),
        ("ENCRYPTION_KEYS", "not JSON"),
        ("ENCRYPTION_KEY_VERSION", "2"),
        ("PUBLIC_BASE_URL", "http://couvert.example"),
        ("STORAGE_DIRECTORY", "/missing/directory"),
        ("COLLECTION_IBAN", "CH6307990000471100816"),
        ("COLLECTION_IBAN", "CH0331990000471100815"),
        ("PAYMENT_CUT_OFF_TIME", "evening"),
        ("BILLING_IBAN", "CH6307990000471100815"),
        ("AUTH_RATE_LIMIT_PER_CLIENT", "often"),
        ("OPERATOR_EMAIL", "postmaster@Couvert.example"),
        ("OPERATOR_TOWN", " "),
        ("PREMIUM_PRICE_CHF", "119.00"),
    ],
)
def test_invalid_variable_stops_the_start_and_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"(?i){name}"):
        load_settings(ProductionSettings)


@pytest.mark.parametrize("name", TRANSACTION_ACCOUNT_VARIABLES)
def test_transaction_account_needs_its_variables(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings(ProductionSettings)


def test_disabled_transaction_account_needs_no_variable(monkeypatch):
    monkeypatch.setenv("TRANSACTION_ACCOUNT_ENABLED", "false")
    for name in TRANSACTION_ACCOUNT_VARIABLES:
        monkeypatch.delenv(name)

    assert load_settings(ProductionSettings).collection_iban is None


def test_own_bank_gateway_needs_no_spool(monkeypatch):
    monkeypatch.setenv("BANK_GATEWAY", "acme_bank:create_gateway")
    monkeypatch.delenv("PAYMENT_SPOOL_DIRECTORY")

    assert load_settings(ProductionSettings).payment_spool_directory is None


def test_error_does_not_print_the_value(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short-secret")

    with pytest.raises(SystemExit) as error:
        load_settings(ProductionSettings)

    assert "short-secret" not in str(error.value)
