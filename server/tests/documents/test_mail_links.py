import pytest

from tests.extraction.builders import create_html_message, create_message
from tests.support.documents import get_detail, receive_message


@pytest.fixture
def list_links(account, client):
    def receive_and_list(message):
        mail = get_detail(client, receive_message(account, bytes(message)).id)["mail"]
        return [
            (mail["body"][link["start"] : link["end"]], link["url"], link["host"])
            for link in mail["links"]
        ]

    return receive_and_list


def test_address_in_plain_text_is_a_link_without_the_punctuation_around_it(list_links):
    url = "https://mail.example/vf-%5BAN%5D?a=1&b=2"

    links = list_links(create_message(body=f"📬 Bitte bestätigen ({url})."))

    assert links == [(url, url, "mail.example")]


def test_html_links_and_written_addresses_are_in_reading_order(list_links):
    html = 'https://a.example/ oder <a href="https://b.example/ja">Bestätigen</a>'

    assert list_links(create_html_message(html)) == [
        ("https://a.example/", "https://a.example/", "a.example"),
        ("Bestätigen", "https://b.example/ja", "b.example"),
    ]


@pytest.mark.parametrize(
    ("url", "expected_host"),
    [
        ("https://other.example/", "other.example"),
        ("https://bank.example@other.example/", "other.example"),
        ("https://other.example\\@bank.example/", "other.example"),
        ("https://b\u0430nk.example/", "xn--bnk-6cd.example"),
    ],
)
def test_host_is_the_one_that_a_browser_opens(list_links, url, expected_host):
    links = list_links(create_html_message(f'<a href="{url}">https://bank.example/</a>'))

    assert [host for _, _, host in links] == [expected_host]


def test_other_schemes_are_not_links(list_links):
    body = "ftp://files.example/a mailto:a@example.ch couvert://invitation/a //files.example/a"

    assert list_links(create_message(body=body)) == []
