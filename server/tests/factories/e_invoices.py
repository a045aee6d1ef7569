"""E-invoices over EUR 214.20 with invented values, in each syntax, and PDFs that embed them."""

from weasyprint import HTML, Attachment

IBAN = "DE89370400440532013000"
PRINTED_BILL = (
    "<h1>Rechnung 2027-114</h1><p>Rheinblick Verlag GmbH, Uferweg 3, 79539 Lörrach"
    "<p>Gesamtbetrag 214,20 €<p>IBAN DE89 3704 0044 0532 0130 00"
)


def create_cii(
    *, type_code="380", means_code="58", iban=IBAN, amount="214.20", currency="EUR", settlement=""
):
    """Return ZUGFeRD 2 XML. `settlement` holds further elements of the settlement."""
    return f"""<?xml version="1.0" encoding="UTF-8"?>
<rsm:CrossIndustryInvoice xmlns:rsm="urn:un:unece:uncefact:data:standard:CrossIndustryInvoice:100"
  xmlns="urn:un:unece:uncefact:data:standard:ReusableAggregateBusinessInformationEntity:100">
<rsm:ExchangedDocument><ID>2027-114</ID><TypeCode>{type_code}</TypeCode>
  <IssueDateTime><DateTimeString format="102">20270104</DateTimeString></IssueDateTime>
</rsm:ExchangedDocument>
<rsm:SupplyChainTradeTransaction><ApplicableHeaderTradeAgreement>
  <SellerTradeParty><Name>Rheinblick Verlag GmbH</Name>
    <PostalTradeAddress><PostcodeCode>79539</PostcodeCode><LineOne>Vertrieb</LineOne>
      <LineTwo>Uferweg 3</LineTwo><CityName>Lörrach</CityName><CountryID>DE</CountryID>
    </PostalTradeAddress>
    <SpecifiedTaxRegistration><ID schemeID="FC">201/113/40209</ID></SpecifiedTaxRegistration>
    <SpecifiedTaxRegistration><ID schemeID="VA">DE136695976</ID></SpecifiedTaxRegistration>
  </SellerTradeParty>
  <BuyerTradeParty><Name>Anna Keller</Name></BuyerTradeParty>
</ApplicableHeaderTradeAgreement><ApplicableHeaderTradeSettlement>{settlement}
  <InvoiceCurrencyCode>{currency}</InvoiceCurrencyCode>
  <SpecifiedTradeSettlementPaymentMeans><TypeCode>{means_code}</TypeCode>
    <PayeePartyCreditorFinancialAccount><IBANID>{iban}</IBANID></PayeePartyCreditorFinancialAccount>
  </SpecifiedTradeSettlementPaymentMeans>
  <ApplicableTradeTax><CalculatedAmount>34.20</CalculatedAmount>
    <RateApplicablePercent>19</RateApplicablePercent></ApplicableTradeTax>
  <SpecifiedTradePaymentTerms>
    <DueDateDateTime><DateTimeString format="102">20270203</DateTimeString></DueDateDateTime>
  </SpecifiedTradePaymentTerms>
  <SpecifiedTradeSettlementHeaderMonetarySummation><GrandTotalAmount>214.20</GrandTotalAmount>
    <DuePayableAmount>{amount}</DuePayableAmount></SpecifiedTradeSettlementHeaderMonetarySummation>
</ApplicableHeaderTradeSettlement></rsm:SupplyChainTradeTransaction>
</rsm:CrossIndustryInvoice>"""


def create_zugferd_1():
    xml = create_cii()
    for name, earlier_name in {
        "rsm:CrossIndustryInvoice": "rsm:CrossIndustryDocument",
        "ExchangedDocument": "HeaderExchangedDocument",
        "SupplyChainTradeTransaction": "SpecifiedSupplyChainTradeTransaction",
        "ApplicableHeaderTrade": "ApplicableSupplyChainTrade",
        "HeaderMonetarySummation": "MonetarySummation",
        "RateApplicablePercent": "ApplicablePercent",
    }.items():
        xml = xml.replace(name, earlier_name)
    return xml


def create_ubl():
    return f"""<Invoice xmlns="urn:oasis:names:specification:ubl:schema:xsd:Invoice-2">
<ID>2027-114</ID><IssueDate>2027-01-04</IssueDate><DueDate>2027-02-03</DueDate>
<InvoiceTypeCode>380</InvoiceTypeCode><DocumentCurrencyCode>EUR</DocumentCurrencyCode>
<AccountingSupplierParty><Party><PartyName><Name>Rheinblick</Name></PartyName>
  <PostalAddress><StreetName>Uferweg 3</StreetName><CityName>Lörrach</CityName>
    <PostalZone>79539</PostalZone><Country><IdentificationCode>DE</IdentificationCode></Country>
  </PostalAddress>
  <PartyTaxScheme><CompanyID>201/113</CompanyID><TaxScheme><ID>FC</ID></TaxScheme></PartyTaxScheme>
  <PartyTaxScheme><CompanyID>DE136695976</CompanyID><TaxScheme><ID>VAT</ID></TaxScheme>
  </PartyTaxScheme>
  <PartyLegalEntity><RegistrationName>Rheinblick Verlag GmbH</RegistrationName></PartyLegalEntity>
</Party></AccountingSupplierParty>
<AccountingCustomerParty><Party><PartyName><Name>Anna Keller</Name></PartyName></Party>
</AccountingCustomerParty>
<PaymentMeans><PaymentMeansCode>30</PaymentMeansCode>
  <PayeeFinancialAccount><ID>{IBAN}</ID></PayeeFinancialAccount></PaymentMeans>
<TaxTotal><TaxSubtotal><TaxAmount>34.20</TaxAmount><TaxCategory><Percent>19</Percent></TaxCategory>
</TaxSubtotal></TaxTotal>
<LegalMonetaryTotal><PayableAmount currencyID="EUR">214.20</PayableAmount></LegalMonetaryTotal>
</Invoice>"""


def render_e_invoice(xml, html=PRINTED_BILL):
    attachment = Attachment(string=xml.encode(), name="factur-x.xml")
    return HTML(string=f"<body style='font: 12pt sans-serif'>{html}").write_pdf(
        attachments=[attachment]
    )
