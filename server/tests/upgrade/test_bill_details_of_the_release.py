def test_stored_invoice_has_no_bill_details_and_no_origins(release):
    detail = release.create_client().get(f"/invoices/{release.invoices['open']}").json

    assert (set(detail["bill"].values()), detail["originsToCheck"]) == ({None}, [])
