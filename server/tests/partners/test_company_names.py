import pytest
from hypothesis import given
from hypothesis import strategies as st

from couvert.partners.company_names import NameMatch, compare_company_names, find_similar_names


def compare_in_both_orders(first_name, second_name):
    return {
        compare_company_names(first_name, second_name),
        compare_company_names(second_name, first_name),
    }


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [
        ("Muster Ltd", "Muster Limited"),
        ("Müller Bau AG", "MUELLER BAU"),
        ("Müller Bau AG", "Bau-Muller S.A."),
        ("Müller Bau AG", "Müller Bau (Schweiz) Aktiengesellschaft"),
        ("Müller & Söhne", "Müller und Söhne"),
        ("Aarlicht Energie AG", "Aar\N{ZERO WIDTH SPACE}licht  Energie AG"),
        ("Schweiz AG", "SCHWEIZ AG"),
    ],
)
def test_spellings_of_one_name_are_the_same(first_name, second_name):
    assert compare_in_both_orders(first_name, second_name) == {NameMatch.SAME}


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [
        ("Aarlicht Energie AG", "Aarlicht Energie AG Inkasso"),
        ("Aarlicht Energie AG", "AarIicht Energie AG"),
        ("Aarlicht Energie AG", "\N{CYRILLIC CAPITAL LETTER A}arlicht Energie AG"),
        ("Aarlicht Energie AG", "\u0410\u0430rli\u0441ht \u0395n\u0435rgi\u0435 AG"),
        ("Aarlicht Energie AG", "Arlicht Enregie AG"),
        ("Aarlicht Energie AG", "Aar Licht Energie AG"),
        ("Aarlicht Energie AG", "AarlichtEnergie Inkasso"),
        ("Aarlicht Energie AG", "Inkasso Aar1icht Energie GmbH"),
        ("Fonaris Telecom AG", "F0naris Te1ec0rn AG"),
        ("Aarlicht Energie AG", "Aarlicht EnergieAG"),
        ("Aarlicht Energie AG", "Aarlicht.Energie.AG.Inkasso"),
        ("Aarlicht Energie AG", "Inkasso_Aarlicht_Energie"),
        ("Aarlicht Energie AG", "Aar Licht Energie Inkasso"),
        ("Aarlicht AG", "Aarlicth Inkasso"),
        ("Muster AG", "Mustor AG"),
        ("Muster AG", "Mu5ter Inkasso"),
        ("SBB", "5BB"),
        ("CSS", "\N{CYRILLIC CAPITAL LETTER ES}SS"),
    ],
)
def test_lookalikes_and_added_words_are_similar(first_name, second_name):
    assert compare_in_both_orders(first_name, second_name) == {NameMatch.SIMILAR}


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [
        ("Aarlicht Energie AG", "Seeholm Energie AG"),
        ("Garage Rietwyl", "Velowerk Rietwyl AG"),
        ("Hans Müller", "Hans Keller"),
        ("Steueramt Kanton Zug", "Steueramt Kanton Uri"),
        ("EWB", "EWZ"),
        ("Sanitas", "Sanitär Huber AG"),
        ("Keller AG", "Heller Treuhand"),
        ("Post", "PostFinance AG"),
        ("Schweiz AG", "Muster AG"),
        ("Schweiz AG", "Suisse SA"),
        ("", "Muster AG"),
    ],
)
def test_other_companies_are_different(first_name, second_name):
    assert compare_in_both_orders(first_name, second_name) == {NameMatch.DIFFERENT}


@st.composite
def draw_name_pairs(draw):
    """Return a name, and that name with a few characters replaced."""
    alphabet = "abrnm1l .\N{CYRILLIC SMALL LETTER A}"
    name = draw(st.text(alphabet, min_size=1, max_size=16))
    start = draw(st.integers(0, len(name)))
    end = start + draw(st.integers(0, 2))
    return name, name[:start] + draw(st.text(alphabet, max_size=3)) + name[end:]


@given(draw_name_pairs())
def test_search_finds_each_name_that_the_comparison_matches(names):
    name, other_name = names
    is_match = compare_company_names(name, other_name) is not NameMatch.DIFFERENT

    assert (other_name in find_similar_names(name, [other_name])) == is_match
