"""Where each XML syntax states an invoice's values, as ElementTree paths without namespaces."""

from dataclasses import dataclass, replace


@dataclass(frozen=True)
class PartyPaths:
    """Paths from a party's element. The first of `names` that has a value counts."""

    names: tuple[str, ...]
    address_lines: tuple[str, ...]
    postal_code: str
    town: str
    country: str
    vat_number: str


@dataclass(frozen=True)
class Syntax:
    """Paths from the root. Those after `payment_means` and `taxes` start at these elements."""

    type_code: str
    number: str
    issue_date: str
    seller: str
    payee: str
    buyer: str
    party: PartyPaths
    currency: str
    amount_due: str
    total: str
    due_dates: str
    remittance_text: str
    payment_means: str
    means_code: str
    iban: str
    taxes: str
    tax_rate: str
    tax_amount: str


def _create_cii_syntax(document: str, agreement: str, settlement: str, summation: str) -> Syntax:
    return Syntax(
        type_code=f"{document}/TypeCode",
        number=f"{document}/ID",
        issue_date=f"{document}/IssueDateTime/DateTimeString",
        seller=f"{agreement}/SellerTradeParty",
        payee=f"{settlement}/PayeeTradeParty",
        buyer=f"{agreement}/BuyerTradeParty",
        party=PartyPaths(
            names=("Name",),
            address_lines=("PostalTradeAddress/LineOne", "PostalTradeAddress/LineTwo"),
            postal_code="PostalTradeAddress/PostcodeCode",
            town="PostalTradeAddress/CityName",
            country="PostalTradeAddress/CountryID",
            vat_number="SpecifiedTaxRegistration/ID[@schemeID='VA']",
        ),
        currency=f"{settlement}/InvoiceCurrencyCode",
        amount_due=f"{settlement}/{summation}/DuePayableAmount",
        total=f"{settlement}/{summation}/GrandTotalAmount",
        due_dates=f"{settlement}/SpecifiedTradePaymentTerms/DueDateDateTime/DateTimeString",
        remittance_text=f"{settlement}/PaymentReference",
        payment_means=f"{settlement}/SpecifiedTradeSettlementPaymentMeans",
        means_code="TypeCode",
        iban="PayeePartyCreditorFinancialAccount/IBANID",
        taxes=f"{settlement}/ApplicableTradeTax",
        tax_rate="RateApplicablePercent",
        tax_amount="CalculatedAmount",
    )


_CII = _create_cii_syntax(
    "ExchangedDocument",
    "SupplyChainTradeTransaction/ApplicableHeaderTradeAgreement",
    "SupplyChainTradeTransaction/ApplicableHeaderTradeSettlement",
    "SpecifiedTradeSettlementHeaderMonetarySummation",
)
_ZUGFERD_1 = replace(
    _create_cii_syntax(
        "HeaderExchangedDocument",
        "SpecifiedSupplyChainTradeTransaction/ApplicableSupplyChainTradeAgreement",
        "SpecifiedSupplyChainTradeTransaction/ApplicableSupplyChainTradeSettlement",
        "SpecifiedTradeSettlementMonetarySummation",
    ),
    tax_rate="ApplicablePercent",
)
_UBL_INVOICE = Syntax(
    type_code="InvoiceTypeCode",
    number="ID",
    issue_date="IssueDate",
    seller="AccountingSupplierParty/Party",
    payee="PayeeParty",
    buyer="AccountingCustomerParty/Party",
    party=PartyPaths(
        names=("PartyLegalEntity/RegistrationName", "PartyName/Name"),
        address_lines=("PostalAddress/StreetName", "PostalAddress/AdditionalStreetName"),
        postal_code="PostalAddress/PostalZone",
        town="PostalAddress/CityName",
        country="PostalAddress/Country/IdentificationCode",
        vat_number="PartyTaxScheme/TaxScheme[ID='VAT']/../CompanyID",
    ),
    currency="DocumentCurrencyCode",
    amount_due="LegalMonetaryTotal/PayableAmount",
    total="LegalMonetaryTotal/TaxInclusiveAmount",
    due_dates="DueDate",
    remittance_text="PaymentMeans/PaymentID",
    payment_means="PaymentMeans",
    means_code="PaymentMeansCode",
    iban="PayeeFinancialAccount/ID",
    taxes="TaxTotal/TaxSubtotal",
    tax_rate="TaxCategory/Percent",
    tax_amount="TaxAmount",
)

SYNTAXES_BY_ROOT_NAME = {
    "CrossIndustryInvoice": _CII,
    "CrossIndustryDocument": _ZUGFERD_1,
    "Invoice": _UBL_INVOICE,
    "CreditNote": replace(_UBL_INVOICE, type_code="CreditNoteTypeCode"),
}
