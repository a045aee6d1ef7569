"""Changing a month, an amount or a name in a letter changes only that detail."""

from dataclasses import replace
from datetime import date
from decimal import Decimal

from hypothesis import given, seed
from hypothesis import strategies as st

from couvert.extraction.wording.tables import get_mapping
from tests.extraction.details.builders import read_letter

SEED = 15
TEMPLATES = {
    "de": "Bern, 3. {issue_month} 2026\n\n*Ihr Dossier\n\nSehr geehrte Damen und Herren\n\n"
    "Ihr Guthaben beträgt CHF {amount}. Bitte senden Sie uns das Formular bis 15. {month} 2027.",
    "fr": "Berne, le 3 {issue_month} 2026\n\n*Votre dossier\n\nMadame, Monsieur,\n\n"
    "Votre capital est de CHF {amount}. Merci de retourner le formulaire d'ici au 15 {month} 2027.",
    "it": "Berna, 3 {issue_month} 2026\n\n*Il suo incarto\n\nGentili signore e signori,\n\n"
    "Il suo avere è di CHF {amount}. La preghiamo di ritornare il modulo entro il 15 {month} 2027.",
    "en": "Bern, 3 {issue_month} 2026\n\n*Your file\n\nDear Sir or Madam,\n\n"
    "Your credit is CHF {amount}. Please return the form to us by 15 {month} 2027.",
}
# Each of these is also a word of the wording files in some language.
CUE_NAMES = ["May", "Frist", "Bon", "Caro", "Lieber", "Police", "Bill", "Gruss", "Via", "Kunde"]

languages = st.sampled_from(list(TEMPLATES))
amounts = st.decimals(Decimal("0.05"), Decimal("999999.95"), places=2)
company_names = st.tuples(
    st.sampled_from(["Malerei", "Studio", "Garage"]),
    st.sampled_from(CUE_NAMES) | st.from_regex("[BGKW][aeou][lmn][gkt][aeo]r", fullmatch=True),
    st.sampled_from(["AG", "SA", "GmbH", "Sagl"]),
).map(" ".join)


def read_details(language, sender="Treuhand Egli AG", recipient="Nora Zurflüh", **values):
    values = {"issue_month": "Jan", "month": "Jan", "amount": "80.00"} | values
    head = f"{sender}\nFalkgasse 9\n3280 Murten\n@12\n{recipient}\nAmselweg 14\n3007 Bern\n@20\n"
    details = read_letter(head + TEMPLATES[language].format(**values))
    return replace(details, origins={}, deadline_quote=None)


def draw_month(language, data):
    return data.draw(st.sampled_from([*get_mapping("values.months", [language]).items()]))


@seed(SEED)
@given(languages, st.data())
def test_month_of_the_dateline_changes_only_the_date(language, data):
    month, number = draw_month(language, data)

    expected = replace(read_details(language), document_date=date(2026, number, 3))

    assert read_details(language, issue_month=month) == expected


@seed(SEED)
@given(languages, st.data())
def test_month_of_the_request_changes_only_the_deadline(language, data):
    month, number = draw_month(language, data)

    expected = replace(read_details(language), deadline=date(2027, number, 15))

    assert read_details(language, month=month) == expected


@seed(SEED)
@given(languages, amounts)
def test_amount_changes_no_detail(language, amount):
    assert read_details(language, amount=f"{amount:,}".replace(",", "'")) == read_details(language)


@seed(SEED)
@given(languages, company_names)
def test_name_in_the_letterhead_changes_only_the_sender(language, name):
    assert read_details(language, sender=name) == replace(read_details(language), sender_name=name)


@seed(SEED)
@given(languages, company_names)
def test_name_in_the_window_changes_no_detail(language, name):
    assert read_details(language, recipient=name) == read_details(language)
