import pytest
from hypothesis import given
from hypothesis import strategies as st

from couvert.search_terms.folding import extract_terms, get_variants, split_query
from couvert.search_terms.passages import create_term_list, split_passages
from couvert.search_terms.segment_format import decode_segment, encode_segment
from couvert.search_terms.segments import concatenate_term_lists, find_documents

FILLER = "Lorem ipsum dolor sit amet.\n" * 142


def find_passages(query, texts):
    term_lists = {number: create_term_list(split_passages(text)) for number, text in texts.items()}
    return find_documents(decode_segment(encode_segment(term_lists)), query)


def is_match(query, text):
    return 1 in find_passages(query, {1: text})


def test_query_finds_each_matching_document():
    texts = {3: "Herr Mueller", 5: "Frau Meier", 7: "Frau Müller"}

    assert find_passages("mueller", texts) == {3: 0, 7: 0}


def test_terms_of_two_documents_do_not_combine():
    assert find_passages("herr meier", {3: "Herr Mueller", 5: "Frau Meier"}) == {}


def test_terms_of_two_passages_combine():
    assert is_match("herr meier", f"Herr {FILLER * 3} Meier")


def test_match_names_the_first_passage_with_a_term():
    text = f"{FILLER * 2}{FILLER[:1000]} Meier {FILLER * 2} Herr Meier"

    assert find_passages("herr meier", {1: text}) == {1: 2}


def test_iban_is_found_across_the_end_of_a_passage():
    assert is_match("CH9300762011623852957", f"{FILLER}CH93 0076 2011\n6238 5295 7 {FILLER}")


def test_word_is_found_in_a_text_without_whitespace():
    assert is_match("meier", f"{'x' * 3998}Meier{'x' * 5000}")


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
def test_query_matches_if_each_term_is_a_substring(query, text):
    terms = " ".join(extract_terms(text))
    term_matches = [
        any(variant in terms for variant in get_variants(term)) for term in split_query(query)
    ]

    assert is_match(query, text) == (bool(term_matches) and all(term_matches))


@given(st.text("ab1. ", max_size=6), st.lists(st.lists(st.text("ab1. ", max_size=20), max_size=3)))
def test_unmerged_term_lists_match_as_their_segment_does(query, documents):
    term_lists = dict(enumerate(map(create_term_list, documents)))

    unmerged_matches = find_documents(concatenate_term_lists(term_lists), query)

    assert unmerged_matches == find_documents(decode_segment(encode_segment(term_lists)), query)
