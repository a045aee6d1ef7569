"""The invented banks, and the accounts that every customer has at each of them."""

from dataclasses import dataclass

from couvert.swiss_payments.iban import create_iban

ACCOUNT_NAMES = ("Current account", "Savings account")
# In place of an IBAN: a consent for both accounts.
ALL_ACCOUNTS = "all"


@dataclass(frozen=True)
class FakeBank:
    id: str
    name: str
    institution_id: str
    account_numbers: tuple[str, str]

    @property
    def ibans(self) -> list[str]:
        """The IBANs of the current account and of the savings account."""
        return [create_iban("CH", self.institution_id + number) for number in self.account_numbers]


BANKS = {
    bank.id: bank
    for bank in (
        FakeBank("valverda", "Banca Valverda", "07991", ("002210457316", "002210459044")),
        FakeBank("aarhorn", "Bank Aarhorn", "07992", ("001630274821", "001630275590")),
        FakeBank("lac-vert", "Banque du Lac Vert", "07993", ("005502816402", "005502817135")),
        FakeBank("firnbank", "Firnbank", "07994", ("008840132768", "008840133951")),
        FakeBank("rietwyl", "Gewerbekasse Rietwyl", "07995", ("003017648253", "003017649606")),
        FakeBank("lindtal", "Sparkasse Lindtal", "07996", ("004471200937", "004471201482")),
    )
}
