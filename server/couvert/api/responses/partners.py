from couvert.partners.models import Partner


def describe_partner(partner: Partner, document_count: int) -> dict[str, object]:
    return {
        "id": partner.id,
        "name": partner.name,
        "kind": partner.kind,
        "iban": partner.iban,
        "email": partner.email,
        "document_count": document_count,
    }
