from sqlalchemy import select

from couvert.core.database import db
from couvert.invoices.models import Invoice
from couvert.invoices.warnings import find_warnings
from dev.seed.logins import seed_logins


def test_bills_that_the_readme_names_have_their_warnings():
    seed_logins()

    warnings = {
        (invoice.creditor_name, warning.kind)
        for invoice in db.session.scalars(select(Invoice)).all()
        for warning in find_warnings(invoice, user_id=None)
    }

    assert warnings >= {
        ("Fonaris Telecom AG", "possible_duplicate"),
        ("Scuola Camelia Sagl", "new_iban"),
        ("Hôtel Belrive SA", "first_payment"),
        ("Velowerk Rietwyl AG", "first_payment"),
        ("Papyra Druck AG", "changed_details"),
    }
