import re
from pathlib import Path

import pytest
import trustme

from couvert.bank_adapters.sfti.config import load_bank_configs


@pytest.fixture
def load_changed_file(sfti_server, tmp_path):
    """Load the test bank's file with other TOML `values`. None removes a key."""

    def load_file(**values):
        lines = sfti_server.banks_file.read_text().splitlines()
        lines = [line for line in lines if line.split()[0] not in values]
        lines += [f"{key} = {value}" for key, value in values.items() if value is not None]
        path = tmp_path / "banks.toml"
        path.write_text("\n".join(lines))
        return load_bank_configs(path)

    return load_file


def test_optional_keys_have_defaults(load_changed_file):
    [bank] = load_changed_file(
        e_banking_url=None, pushed_authorization_url=None, issuer=None, ca_file=None
    )

    assert (bank.consent_lifetime_days, bank.requires_approval) == (90, True)


def test_empty_file_has_no_banks(tmp_path):
    (tmp_path / "banks.toml").touch()

    assert load_bank_configs(tmp_path / "banks.toml") == []


@pytest.mark.parametrize(
    "key",
    [
        "api_url",
        "authorization_url",
        "e_banking_url",
        "pushed_authorization_url",
        "revocation_url",
        "token_url",
    ],
)
def test_address_must_use_https(load_changed_file, key):
    with pytest.raises(SystemExit, match=f"banks.0.{key}: URL scheme should be 'https'"):
        load_changed_file(**{key: '"http://bank.example"'})


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"token_url": None}, "banks.0.token_url: Field required"),
        ({"scope": '"read"'}, "banks.0.scope: Extra inputs are not permitted"),
        ({"scopes": "[]"}, "banks.0.scopes: List should have at least 1 item"),
        ({"target_id": '"a\\nb"'}, "banks.0.target_id: String should match pattern"),
        ({"initiating_party_id": f'"{"a" * 33}"'}, "should have at most 32 characters"),
        ({"client_key_file": '"missing.key"'}, "client_key_file: Path does not point to a file"),
        ({"authorization_parameters": '{state = "1"}'}, "Couvert sets state itself"),
        ({"name": "Bank Rigiblick"}, r"Invalid value \(at line \d+"),
    ],
)
def test_error_names_the_invalid_key(load_changed_file, values, expected_message):
    with pytest.raises(SystemExit, match=expected_message):
        load_changed_file(**values)


def test_key_of_another_certificate_is_refused(load_changed_file, tmp_path):
    trustme.CA().private_key_pem.write_to_path(tmp_path / "other.key")

    with pytest.raises(SystemExit, match="a certificate and its unencrypted key"):
        load_changed_file(client_key_file=f'"{tmp_path}/other.key"')


def test_ca_file_without_a_certificate_is_refused(load_changed_file, sfti_server):
    with pytest.raises(SystemExit, match=r"banks\.0\.ca_file: .* with a certificate"):
        load_changed_file(ca_file=f'"{sfti_server.banks_file}"')


def test_repeated_id_is_refused(sfti_server, tmp_path):
    (tmp_path / "banks.toml").write_text(sfti_server.banks_file.read_text() * 2)

    with pytest.raises(SystemExit, match="id rigiblick is used more than once"):
        load_bank_configs(tmp_path / "banks.toml")


def test_example_of_the_docs_is_valid(sfti_server, tmp_path):
    page = (Path(__file__).parents[4] / "docs" / "banks.md").read_text()
    [example] = re.findall(r"```toml\n(.*?)```", page, re.DOTALL)
    path = tmp_path / "banks.toml"
    path.write_text(example.replace("/etc/couvert", str(sfti_server.banks_file.parent)))

    assert [bank.id for bank in load_bank_configs(path)] == ["example"]
