from tests.extraction.builders import create_page, read_slips
from tests.swiss_payments.payloads import create_payload

EGLI_IBAN = "CH9300762011623852957"
FAVRAT_IBAN = "CH9408391000471120365"


def create_bill(number, amount, iban=EGLI_IBAN, title="Rechnung", due_date="03.02.2027"):
    lines = ["Egli GmbH", f"{title} Nr. {number}", f"Total  CHF {amount}"]
    return "\n\n".join([*lines, f"Zahlbar bis {due_date}", f"IBAN {iban}"])


def read_payments(*pages):
    return [(slip.iban, str(slip.amount), str(slip.due_date)) for slip in read_slips(*pages)]


def test_bills_of_two_creditors_keep_their_own_values():
    first = create_bill(101, "80.00")
    second = create_bill(202, "45.00", FAVRAT_IBAN, due_date="28.02.2027")

    assert read_payments(create_page(first), create_page(second)) == [
        (EGLI_IBAN, "80.00", "2027-02-03"),
        (FAVRAT_IBAN, "45.00", "2027-02-28"),
    ]


def test_two_bills_on_one_page_keep_their_own_values():
    first = create_bill(101, "80.00")
    second = create_bill(202, "45.00", FAVRAT_IBAN, due_date="28.02.2027")

    assert read_payments(create_page(f"{first}\n\n\n\n{second}")) == [
        (EGLI_IBAN, "80.00", "2027-02-03"),
        (FAVRAT_IBAN, "45.00", "2027-02-28"),
    ]


def test_bills_of_one_creditor_differ_by_their_numbers():
    pages = [create_page(create_bill(number, "80.00")) for number in (101, 102)]

    assert len(read_slips(*pages)) == 2


def test_bill_can_have_its_total_on_its_second_page():
    first_page = create_page(f"Favrat SA\n\nRechnung Nr. 202\n\nIBAN {FAVRAT_IBAN}")
    pages = [create_page(create_bill(101, "80.00")), first_page, create_page("Total  CHF 45.00")]

    assert read_payments(*pages)[1] == (FAVRAT_IBAN, "45.00", "None")


def test_page_of_details_with_the_same_number_is_no_second_bill():
    pages = [create_page(create_bill(101, amount)) for amount in ("80.00", "30.00")]

    assert read_payments(*pages) == [(EGLI_IBAN, "80.00", "2027-02-03")]


def test_copy_of_a_bill_is_no_second_bill():
    page = create_page(create_bill(101, "80.00"))

    assert len(read_slips(page, create_page(create_bill(101, "80.00")))) == 1


def test_bill_enclosed_in_its_reminder_is_no_second_bill():
    reminder = create_bill(900, "100.00", title="Mahnung", due_date="15.03.2027")

    assert read_payments(create_page(reminder), create_page(create_bill(101, "80.00"))) == [
        (EGLI_IBAN, "100.00", "2027-03-15")
    ]


def test_bill_is_found_after_a_delivery_note():
    pages = [create_page("Lieferschein 77\n\n3 Stühle"), create_page(create_bill(101, "80.00"))]

    assert read_payments(*pages) == [(EGLI_IBAN, "80.00", "2027-02-03")]


def test_bill_without_a_code_is_found_beside_a_qr_bill():
    text_bill = create_page(create_bill(202, "45.00", FAVRAT_IBAN, due_date="28.02.2027"))
    qr_bill = create_page(create_bill(101, "80.00"), create_payload(amount="80.00"))

    assert read_payments(text_bill, qr_bill) == [
        ("CH4431999123000889012", "80.00", "2027-02-03"),
        (FAVRAT_IBAN, "45.00", "2027-02-28"),
    ]
