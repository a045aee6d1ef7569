def create_payload(
    *,
    iban="CH4431999123000889012",
    creditor=("S", "Sanitär Brunner AG", "Aarestrasse", "14", "3011", "Bern", "CH"),
    amount="1949.75",
    currency="CHF",
    reference=("QRR", "210000000003139471430009017"),
    message="",
    billing_information="",
):
    empty_party = [""] * 7
    payment = [amount, currency, *empty_party, *reference, message, "EPD", billing_information]
    return "\n".join(["SPC", "0200", "1", iban, *creditor, *empty_party, *payment]).rstrip("\n")
