import re
from pathlib import Path

import pytest

import couvert
from couvert.core.translations import Language, load_catalog

PACKAGES = sorted(
    f"couvert.{path.parent.name}" for path in Path(couvert.__file__).parent.glob("*/locales")
)


def get_placeholders_by_key(package, language):
    catalog = load_catalog(package, language)
    return {key: set(re.findall(r"{(\w+)", text)) for key, text in catalog.items()}


@pytest.mark.parametrize("language", [Language.DE, Language.FR, Language.IT])
@pytest.mark.parametrize("package", PACKAGES)
def test_catalog_has_the_english_keys_and_placeholders(package, language):
    expected = get_placeholders_by_key(package, Language.EN)

    assert get_placeholders_by_key(package, language) == expected


@pytest.mark.parametrize("package", PACKAGES)
def test_german_uses_swiss_spelling(package):
    assert [text for text in load_catalog(package, Language.DE).values() if "ß" in text] == []
