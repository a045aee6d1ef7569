import pytest

from couvert.extraction.naming import choose_sender, choose_title
from tests.extraction.builders import create_page, read_slips
from tests.swiss_payments.payloads import create_payload


def test_user_title_takes_precedence():
    assert choose_title(" Re: Miete ", "Rechnung", "scan.pdf") == "Re: Miete"


@pytest.mark.parametrize("prefix", ["Fwd: ", "WG: AW: ", "TR : ", "I: ", "FW:", "[EXTERN] Re[2]: "])
def test_subject_loses_prefixes(prefix):
    assert choose_title(None, f"{prefix}Info: Ihre Rechnung", "a.pdf") == "Info: Ihre Rechnung"


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("Lohnausweis_2026.PDF", "Lohnausweis 2026"),
        (r"C:\Scans\Police.jpeg", "Police"),
        ("Brief vom 4.1.2027", "Brief vom 4.1.2027"),
    ],
)
def test_file_name_is_title_when_subject_is_only_a_prefix(file_name, expected):
    assert choose_title("", "Fwd:", file_name) == expected


def test_title_has_no_control_characters():
    assert choose_title(None, "Miete\x00\r\n\u202eJanuar", None) == "Miete Januar"


def test_title_is_limited_to_200_characters():
    assert choose_title(None, "a" * 300, None) == "a" * 200


def test_title_is_none_without_any_source():
    assert choose_title(None, None, None) is None


def test_creditor_is_the_sender():
    slips = read_slips(create_page("", create_payload()))

    assert choose_sender(slips, "Anna Keller") == "Sanitär Brunner AG"


def test_mail_sender_is_used_without_creditor():
    assert choose_sender([], "Anna Keller") == "Anna Keller"
