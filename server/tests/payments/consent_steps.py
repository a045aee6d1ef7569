from urllib.parse import parse_qsl, urlsplit

from dev.fake_bank.banks import BANKS
from dev.fake_bank.gateway import get_fake_bank


def visit_consent_page(client, decision="allow", iban=BANKS["aarhorn"].ibans[0]):
    """Return the parameters of the link by which the bank returns to the app."""
    url = client.post("/bank-consents", json={"bankId": "aarhorn"}).json["authorizationUrl"]
    query = dict(parse_qsl(urlsplit(url).query))
    if decision != "allow":
        return {"state": query["state"]}
    code = get_fake_bank().approve_consent(
        "aarhorn", iban, query["code_challenge"], query["redirect_uri"]
    )
    return {"state": query["state"], "code": code}


def post_completion(client, parameters):
    return client.post("/bank-consents/complete", json=parameters)
