from sqlalchemy import text

from couvert.core.database import db
from couvert.core.migration import upgrade_database


def test_stored_value_becomes_the_extracted_value_of_an_edit(release):
    client, path = release.create_client(), f"/invoices/{release.invoices['open']}"
    invoice = client.get(path).json["invoice"]

    detail = client.patch(path, json={"version": invoice["version"], "amount": "1.00"}).json

    assert detail["invoice"]["extractedValues"]["amount"] == invoice["amount"] != "1.00"


def test_value_that_the_release_overwrote_has_no_extracted_value(release):
    client = release.create_client("reto", "business")

    detail = client.get(f"/invoices/{release.invoices['edited']}").json

    assert detail["invoice"]["extractedValues"]["amount"] is None


def test_saved_invoice_without_iban_and_currency_needs_a_check(restored_release, settings):
    invoice_id = restored_release.invoices["open"]
    statement = text(
        "UPDATE invoices SET iban = NULL, iban_hash = NULL, currency = NULL,"
        " extraction_confidence = 0.25, edited_fields = '{amount}' WHERE id = :id"
    )
    db.session.execute(statement, {"id": invoice_id})
    db.session.commit()

    upgrade_database(settings.database_url)

    invoice = restored_release.create_client().get(f"/invoices/{invoice_id}").json["invoice"]
    assert (invoice["currency"], invoice["needsCheck"]) == ("CHF", True)
    assert invoice["fieldsToCheck"] == ["iban", "currency"]
