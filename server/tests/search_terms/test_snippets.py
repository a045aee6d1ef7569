import pytest
from hypothesis import given
from hypothesis import strategies as st

from couvert.search_terms.snippets import compile_query_pattern, create_snippet, highlight_matches


def render_snippet(query, text):
    segments = create_snippet(text, compile_query_pattern(query))
    return "".join(f"[{part.text}]" if part.is_match else part.text for part in segments)


@pytest.mark.parametrize(
    ("query", "text", "expected"),
    [
        ("mueller", "Frau Müller", "Frau [Müller]"),
        ("müller", "FRAU MUELLER", "FRAU [MUELLER]"),
        ("muller", "Frau Mu\u0308ller", "Frau [Müller]"),
        ("versicherung", "Krankenversicherung", "Kranken[versicherung]"),
        ("eröffnung", "Kontoeröffnung", "Konto[eröffnung]"),
        ("konto", "Kontoeröffnung", "[Konto]eröffnung"),
        ("strasse", "Seestraße 4", "See[straße] 4"),
        ("petrovic", "İ. PETROVIĆ", "İ. [PETROVIĆ]"),
        ("soeur", "ma sœur", "ma [sœur]"),
        ("1234.50", "CHF 1’234.50", "CHF [1’234.50]"),
        ("1234.50", "EUR 1.234,50", "EUR [1.234,50]"),
        ("48.20", "2’948.20 less 48.20", "2’948.20 less [48.20]"),
        ("120.00", "Fr. 120.–", "Fr. [120.–]"),
        ("CH9300762011623852957", "CH93 0076 2011 6238 5295 7", "[CH93 0076 2011 6238 5295 7]"),
        ("police haus", "Hausrat,\n\nPolice", "[Haus]rat, [Police]"),
    ],
)
def test_snippet_marks_the_original_spelling(query, text, expected):
    assert render_snippet(query, text) == expected


def test_snippet_of_a_long_text_is_cut_between_words():
    text = "preceding " * 20 + "premium" + " subsequently" * 20

    assert render_snippet("premium", text) == (
        "… preceding preceding [premium] subsequently subsequently subsequently subsequently "
        "subsequently subsequently …"
    )


def test_snippet_is_empty_without_a_match():
    assert render_snippet("bike", "Policy") == ""


def test_repeated_points_cause_no_exponential_backtracking():
    assert render_snippet("1." * 80 + "2", "1.." * 200) == ""


@given(query=st.text(), text=st.text())
def test_highlighting_keeps_any_text_for_any_query(query, text):
    segments = highlight_matches(text + query, compile_query_pattern(query))

    assert "".join(segment.text for segment in segments) == text + query
