import pytest
from hypothesis import given
from hypothesis import strategies as st

from couvert.search_terms.folding import extract_terms, get_variants, split_query
from couvert.search_terms.term_sets import TermTable, create_term_set


def is_match(query, text):
    return list(TermTable({1: create_term_set(text)}).find_matching_keys(query)) == [1]


def test_matching_keys_keep_the_order_of_the_table():
    texts = {7: "Herr Mueller", 3: "Frau Meier", 5: "Frau Müller"}
    table = TermTable({key: create_term_set(text) for key, text in texts.items()})

    assert list(table.find_matching_keys("mueller")) == [7, 5]


@pytest.mark.parametrize("query", ["muller", "Mueller", "MÜLLER", "Mu\u0308ller"])
@pytest.mark.parametrize("text", ["Müller", "Mueller", "Muller"])
def test_umlaut_spellings_find_each_other(query, text):
    assert is_match(query, text)


@pytest.mark.parametrize(
    ("query", "text"),
    [
        ("geneve", "Genève"),
        ("strasse", "Bahnhofstraße"),
        ("soeur", "ma sœur"),
        ("certificat", "certiﬁcat"),
        ("assurance", "l’assurance"),
        ("Москва", "МОСКВА"),
    ],
)
def test_query_ignores_case_accents_and_ligatures(query, text):
    assert is_match(query, text)


@pytest.mark.parametrize(
    ("query", "text"),
    [
        ("kranken", "Krankenversicherung"),
        ("versicherung", "Krankenversicherung"),
        ("eröffnung", "Kontoeröffnung"),
        ("versicherung", "Kranken-\nversi-\ncherung"),
        ("ebike", "E-Bike"),
    ],
)
def test_query_finds_prefixes_and_parts_of_compounds(query, text):
    assert is_match(query, text)


@pytest.mark.parametrize("query", ["1234.50", "1'234.50", "1234,50", "1 234.50", "1.234,50"])
@pytest.mark.parametrize(
    "text", ["CHF 1’234.50", "1234.50", "1 234,50", "1\u202f234.50", "1.234,50", "1,234.50"]
)
def test_amount_formats_find_each_other(query, text):
    assert is_match(query, text)


@pytest.mark.parametrize("text", ["2'948.20", "2 948.20", "1.048,20", "CHF148.20"])
def test_amount_does_not_match_the_end_of_a_larger_amount(text):
    assert not is_match("48.20", text)


@pytest.mark.parametrize("text", ["48.20", "CHF48.20", "Fr.48.20", "2'948.20 48.20", "3 48.20"])
def test_amount_matches_beside_letters_and_other_numbers(text):
    assert is_match("48.20", text)


def test_amount_does_not_match_the_last_group_of_a_qr_bill_amount():
    assert not is_match("948.20", "CHF 2 948.20")


def test_amount_matches_after_a_quantity():
    assert is_match("948.20", "Reifen 2 948.20")


def test_spaced_amount_matches_after_another_number():
    assert is_match("2948.20", "31.12.2026 2 948.20")


def test_amount_with_a_dash_equals_zero_cents():
    assert is_match("120.00", "Fr. 120.–")


@pytest.mark.parametrize(
    ("query", "text"),
    [
        ("CH9300762011623852957", "Konto CH93 0076 2011 6238 5295 7."),
        ("ch93 0076 2011 6238 5295 7", "CH9300762011623852957"),
        ("GB29NWBK60161331926819", "GB29 NWBK 6016\n1331 9268 19"),
        ("210000000003139471430009017", "21 00000 00003 13947 14300 09017"),
        ("00417", "RE-2026-00417"),
        ("2026-004", "RE-2026-00417"),
        ("RE202600417", "RE-2026-00417"),
    ],
)
def test_grouped_numbers_are_found_however_they_are_spaced(query, text):
    assert is_match(query, text)


@pytest.mark.parametrize(
    ("query", "text"),
    [
        ("1234.50", "CHF 123450"),
        ("hausrat", "Haus Rat"),
        ("police zahnarzt", "Ihre Police"),
        ("%", "100 %"),
    ],
)
def test_query_does_not_match_other_text(query, text):
    assert not is_match(query, text)


@given(st.text())
def test_any_text_with_a_term_finds_itself(text):
    assert is_match(text, text) == bool(split_query(text))


@given(st.text("abeuü1 ", min_size=1, max_size=6), st.text("abeuü1. -", max_size=200))
def test_signature_never_changes_the_result(query, text):
    terms = " ".join(extract_terms(text))
    term_matches = [
        any(variant in terms for variant in get_variants(term)) for term in split_query(query)
    ]

    assert is_match(query, text) == (bool(term_matches) and all(term_matches))
