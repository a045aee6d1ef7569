import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from couvert.swiss_payments.character_set import transliterate_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("L’Atelier d’Éloïse", "L'Atelier d'Éloïse"),
        ("Müller – Söhne", "Müller - Söhne"),
        ("Zu\u0308rich, Gene\u0300ve", "Zürich, Genève"),
        ("Kranken\u00adkasse", "Krankenkasse"),
        ("Miete\r\nJanuar\t2027", "Miete Januar 2027"),
        ("Nguyễn", "Nguyen"),
        ("Иван", "Ivan"),
        ("Blumen 🌷 Keller\x00", "Blumen Keller"),
        ("Łukasz Șerban, 5 € & ß", "Łukasz Șerban, 5 € & ß"),
    ],
)
def test_transliterates_to_the_swiss_character_set(text, expected):
    assert transliterate_text(text) == expected


@given(st.text())
def test_result_has_only_allowed_characters(text):
    result = transliterate_text(text)

    assert re.fullmatch("[ -~¡-ſȘșȚț€]*", result)
    assert result.isprintable()
