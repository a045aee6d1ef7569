import base64

import pytest

from couvert.extraction import limits
from couvert.extraction.errors import InputRefusedError, RefusalReason
from couvert.extraction.mail.message import parse_message
from tests.extraction.builders import create_message


def create_multipart(part_count):
    part = b"--b\nContent-Disposition: attachment\n\nText\n"
    return b"Content-Type: multipart/mixed; boundary=b\n\n" + part * part_count + b"--b--\n"


def nest_message(depth):
    return b"Content-Type: message/rfc822\n\n" * depth + create_multipart(1)


def test_attachment_of_50_megabytes_arrives():
    headers = b"Content-Type: application/pdf\nContent-Transfer-Encoding: base64\n\n"
    content = base64.encodebytes(b"%PDF-1.7".ljust(52_428_800))

    assert len(parse_message(headers + content)[0].content) == 52_428_800


def test_attachment_over_file_limit_is_named(monkeypatch):
    monkeypatch.setattr(limits, "MAX_FILE_BYTES", 3)

    assert parse_message(create_multipart(1))[0].skipped[0].reason is RefusalReason.FILE_TOO_LARGE


def test_message_over_75_megabytes_is_refused():
    with pytest.raises(InputRefusedError, match="75 MB"):
        parse_message(bytes(78_643_201))


def test_100_attachments_are_accepted():
    assert len(parse_message(create_multipart(100))) == 100


@pytest.mark.parametrize("part_count", [101, 500_000])
def test_more_than_100_attachments_are_refused(part_count):
    with pytest.raises(InputRefusedError, match="100 attachments"):
        parse_message(create_multipart(part_count))


def test_attachments_of_attached_messages_count_together():
    message = create_message({"a.eml": create_multipart(60), "b.eml": create_multipart(60)})

    with pytest.raises(InputRefusedError, match="100 attachments"):
        parse_message(bytes(message))


def test_10_nesting_levels_are_accepted():
    assert parse_message(nest_message(10))[0].content == b"Text"


@pytest.mark.parametrize("depth", [11, 10_000])
def test_more_than_10_nesting_levels_are_refused(depth):
    with pytest.raises(InputRefusedError, match="10 nesting levels"):
        parse_message(nest_message(depth))


def test_nested_multiparts_count_as_levels():
    template = b"Content-Type: multipart/mixed; boundary=b%d.\n\n--b%d.\n"

    with pytest.raises(InputRefusedError, match="10 nesting levels"):
        parse_message(b"".join(template % (level, level) for level in range(20)))


def test_levels_inside_an_encoded_attachment_count():
    with pytest.raises(InputRefusedError, match="10 nesting levels"):
        parse_message(bytes(create_message({"a.eml": nest_message(10)})))
