"""Changing a month, an amount or a name on a bill changes only that value."""

from dataclasses import replace
from datetime import date
from decimal import Decimal

from hypothesis import given, seed
from hypothesis import strategies as st

from couvert.extraction.wording.tables import get_mapping
from tests.extraction.builders import create_page, read_slips

SEED = 15
TEMPLATES = {
    "de": "Rechnung Nr. 4711\n\nDatum: 04.01.2027\n\nTotal  CHF {amount}\n\n"
    "Bitte überweisen Sie den Betrag bis 15. {month} 2027.",
    "fr": "Facture no 4711\n\nDate : 04.01.2027\n\nTotal  CHF {amount}\n\n"
    "Merci de verser ce montant d'ici au 15 {month} 2027.",
    "it": "Fattura n. 4711\n\nData: 04.01.2027\n\nTotale  CHF {amount}\n\n"
    "La preghiamo di versare l'importo entro il 15 {month} 2027.",
    "en": "Booking confirmation\n\nDate: 04.01.2027\n\n"
    "Please transfer CHF {amount} by 15 {month} 2027.",
}
# Each of these is also a word of the wording files in some language.
CUE_NAMES = ["May", "Mars", "Due", "Frist", "Bar", "Prime", "Pagani", "Bill", "Net", "Mora", "Rate"]

languages = st.sampled_from(list(TEMPLATES))
amounts = st.decimals(Decimal("0.05"), Decimal("999999.95"), places=2)
names = st.tuples(
    st.sampled_from(["Malerei", "Studio", "Garage"]),
    st.sampled_from(CUE_NAMES) | st.from_regex("[BGKW][aeou][lmn][gkt][aeo]r", fullmatch=True),
    st.sampled_from(["AG", "SA", "GmbH", "Sagl"]),
).map(" ".join)


def read_bill(language, month="Jan", amount=Decimal("80.00"), name="Malerei Egli GmbH"):
    body = TEMPLATES[language].format(month=month, amount=f"{amount:,}".replace(",", "'"))
    text = f"{name}\nFalkgasse 9\n3280 Murten\n\n\n{body}\n\n\nIBAN CH93 0076 2011 6238 5295 7"
    (slip,) = read_slips(create_page(text))
    return slip


@seed(SEED)
@given(languages, st.data())
def test_month_changes_only_the_due_date(language, data):
    month, number = data.draw(st.sampled_from([*get_mapping("values.months", [language]).items()]))

    expected = replace(read_bill(language), due_date=date(2027, number, 15))

    assert read_bill(language, month=month) == expected


@seed(SEED)
@given(languages, amounts)
def test_amount_changes_only_the_amount(language, amount):
    assert read_bill(language, amount=amount) == replace(read_bill(language), amount=amount)


@seed(SEED)
@given(languages, names)
def test_name_changes_only_the_creditor(language, name):
    assert read_bill(language, name=name) == replace(read_bill(language), creditor_name=name)
