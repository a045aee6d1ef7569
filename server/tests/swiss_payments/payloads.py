def create_payload(
    *,
    iban="CH4431999123000889012",
    creditor=("S", "Sanitär Brunner AG", "Aarestrasse", "14", "3011", "Bern", "CH"),
    amount="1949.75",
    currency="CHF",
    debtor=("",) * 7,
    reference=("QRR", "210000000003139471430009017"),
    message="",
    billing_information="",
):
    empty_party = [""] * 7
    payment = [amount, currency, *debtor, *reference, message, "EPD", billing_information]
    return "\n".join(["SPC", "0200", "1", iban, *creditor, *empty_party, *payment]).rstrip("\n")


def create_epc_payload(*, iban="DE89370400440532013000", amount="EUR214.20", reference="", text=""):
    transfer = ["Rheinblick Verlag GmbH", iban, amount, "", reference, text]
    return "\n".join(["BCD", "002", "1", "SCT", "", *transfer]).rstrip("\n")
