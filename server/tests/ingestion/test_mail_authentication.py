import base64
import time
from unittest.mock import Mock

import dkim
import dns.exception
import dns.rdata
import dns.resolver
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import (
    Encoding,
    NoEncryption,
    PrivateFormat,
    PublicFormat,
)
from hypothesis import given
from hypothesis import strategies as st

from couvert.ingestion.mail_authentication import find_from_address, verify_from_address
from couvert.ingestion.txt_resolver import DnsTxtResolver
from dev.mail_signing import LocalTxtResolver, sign_message

KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PRIVATE_KEY = KEY.private_bytes(Encoding.PEM, PrivateFormat.TraditionalOpenSSL, NoEncryption())
KEY_RECORD = b"v=DKIM1; k=rsa; p=" + base64.b64encode(
    KEY.public_key().public_bytes(Encoding.DER, PublicFormat.SubjectPublicKeyInfo)
)


def create_message(sender="Aarlicht <rechnung@aarlicht.example>"):
    return f"From: {sender}\r\nSubject: Rechnung\r\n\r\nCHF 248.65\r\n".encode()


def sign_with_rsa(message, domain="aarlicht.example", **options):
    return dkim.sign(message, b"s1", domain.encode(), PRIVATE_KEY, **options) + message


def create_resolver(record=KEY_RECORD):
    return Mock(resolve_txt=Mock(return_value=record))


def is_verified(message):
    return verify_from_address(message, create_resolver())


SIGNED_MESSAGE = sign_with_rsa(create_message())


@pytest.mark.parametrize(
    "sender",
    [
        "Inkasso <Inkasso@Other.example>",
        "Muster, Hans <inkasso@other.example>",
        "Jürg Müller <inkasso@other.example>",
        '"rechnung@aarlicht.example" <inkasso@other.example>',
        "rechnung@aarlicht.example <inkasso@other.example>",
        "Strom @ Home <inkasso@other.example>",
        '"Aarlicht Energie AG,\r\n Kundendienst" <inkasso@other.example>',
        "inkasso@other.example (rechnung@aarlicht.example)",
        "=?utf-8?q?=3Crechnung=40aarlicht.example=3E?= <inkasso@other.example>",
    ],
)
def test_from_address_is_never_taken_from_the_display_name(sender):
    assert find_from_address(create_message(sender)) == "inkasso@other.example"


@pytest.mark.parametrize("sender", ["", "<>", "Aarlicht", pytest.param("(" * 5000, id="comments")])
def test_from_header_without_an_address_gives_none(sender):
    assert find_from_address(create_message(sender)) is None


def test_rsa_signature_verifies_with_the_key_of_its_selector_and_domain():
    resolver = create_resolver()

    assert verify_from_address(SIGNED_MESSAGE, resolver)
    assert resolver.resolve_txt.call_args.args[0] == "s1._domainkey.aarlicht.example."


def test_ed25519_signature_verifies():
    assert verify_from_address(sign_message(create_message()), LocalTxtResolver())


def test_signature_survives_a_forwarding_rule_that_adds_its_own():
    forwarded_message = b"Received: from mx.example\r\n" + SIGNED_MESSAGE

    assert is_verified(sign_with_rsa(forwarded_message, "provider.example"))


@pytest.mark.parametrize(
    ("from_domain", "signing_domain", "expected"),
    [
        ("mail.aarlicht.example", "aarlicht.example", True),
        ("aarlicht.example", "Mail.Aarlicht.example", True),
        ("aarlicht.example", "aarlicht-inkasso.example", False),
        ("aarlicht.example", "aarlicht.example.other.example", False),
        ("aarlicht.co.uk", "other.co.uk", False),
        ("co.uk", "co.uk", False),
    ],
)
def test_signature_must_share_the_registrable_domain(from_domain, signing_domain, expected):
    message = sign_with_rsa(create_message(f"rechnung@{from_domain}"), signing_domain)

    assert is_verified(message) is expected


@pytest.mark.parametrize(
    "message",
    [
        pytest.param(create_message(), id="no signature"),
        pytest.param(SIGNED_MESSAGE.replace(b"248.65", b"948.65"), id="changed body"),
        pytest.param(b"Subject: Mahnung\r\n" + SIGNED_MESSAGE, id="second subject"),
        pytest.param(b"From: ceo@aarlicht.example\r\n" + SIGNED_MESSAGE, id="second From"),
        pytest.param(b" " + SIGNED_MESSAGE, id="leading space"),
        pytest.param(
            SIGNED_MESSAGE.replace(b"\r\n\r\n", b"\r\nX-Note: a\r\rPay to another IBAN\r\n\r\n"),
            id="body inside an unsigned header",
        ),
    ],
)
def test_unsigned_or_altered_message_is_not_verified(message):
    assert not is_verified(message)


def test_from_header_with_two_addresses_is_not_verified():
    message = create_message("a@aarlicht.example, b@other.example")

    assert not is_verified(sign_with_rsa(message))


@pytest.mark.parametrize("options", [{"length": True}, {"signature_algorithm": b"rsa-sha1"}])
def test_signature_with_a_body_length_or_sha1_is_ignored(options):
    assert not is_verified(sign_with_rsa(create_message(), **options))


@pytest.mark.parametrize("record", [None, b"v=DKIM1; p=", b"v=spf1 -all", b"k=ed25519; p=AAAA"])
def test_missing_revoked_or_malformed_key_does_not_verify(record):
    assert not verify_from_address(SIGNED_MESSAGE, create_resolver(record))


def test_failed_lookup_logs_no_domain(caplog):
    verify_from_address(SIGNED_MESSAGE, create_resolver(None))

    assert "aarlicht" not in caplog.text


def test_at_most_five_keys_are_looked_up():
    signature = SIGNED_MESSAGE.removesuffix(create_message())
    resolver = create_resolver(None)

    verify_from_address(signature * 20 + create_message(), resolver)

    assert resolver.resolve_txt.call_count == 5


def test_lookups_share_one_timeout(monkeypatch):
    message = sign_with_rsa(SIGNED_MESSAGE)
    resolver = create_resolver(None)
    monkeypatch.setattr(time, "monotonic", lambda: 3.0 * resolver.resolve_txt.call_count)

    verify_from_address(message, resolver)

    assert [call.args[1] for call in resolver.resolve_txt.call_args_list] == [5.0, 2.0]


def test_long_run_of_blanks_is_not_passed_to_dkimpy():
    resolver = create_resolver()

    verify_from_address(SIGNED_MESSAGE + b" \t" * 500, resolver)

    resolver.resolve_txt.assert_not_called()


@given(offset=st.integers(0, 500), insertion=st.binary(min_size=1, max_size=8))
def test_damaged_signature_over_a_changed_body_is_not_verified(offset, insertion):
    assert not is_verified(SIGNED_MESSAGE[:offset] + insertion + SIGNED_MESSAGE[offset:] + b"Text")


def test_dns_resolver_joins_the_strings_of_a_record(monkeypatch):
    record = dns.rdata.from_text("IN", "TXT", '"v=DKIM1; p=AB" "CD"')
    monkeypatch.setattr(dns.resolver, "resolve", Mock(return_value=[record]))

    assert DnsTxtResolver().resolve_txt("s1._domainkey.aarlicht.example.", 5) == b"v=DKIM1; p=ABCD"


@pytest.mark.parametrize("error", [dns.resolver.NXDOMAIN, dns.exception.Timeout])
def test_dns_resolver_returns_none_for_a_failed_lookup(monkeypatch, error):
    monkeypatch.setattr(dns.resolver, "resolve", Mock(side_effect=error))

    assert DnsTxtResolver().resolve_txt("s1._domainkey.aarlicht.example.", 5) is None
