"""Validates ISO 20022 messages against every XSD for their namespace, and parses bank samples."""

from collections.abc import Iterator
from pathlib import Path

from lxml import etree

from couvert.swiss_payments.bank_files import read_bank_file
from couvert.swiss_payments.xml_messages import InvalidMessageError
from dev.contracts.messages import iterate_bank_messages, iterate_payment_files
from dev.contracts.results import CheckResult


def check_messages(directory: Path) -> Iterator[CheckResult]:
    """A message whose namespace has no XSD below `directory` fails."""
    schemas_by_namespace: dict[str | None, dict[str, etree.XMLSchema]] = {}
    for path in sorted(directory.rglob("*.xsd")):
        schema_root = etree.parse(path).getroot()
        schemas = schemas_by_namespace.setdefault(schema_root.get("targetNamespace"), {})
        schemas[str(path.relative_to(directory))] = etree.XMLSchema(schema_root)

    for name, content in [*iterate_payment_files(), *iterate_bank_messages()]:
        root = etree.fromstring(content)
        namespace = etree.QName(root).namespace
        if namespace not in schemas_by_namespace:
            yield CheckResult(name, f"no XSD has the target namespace {namespace}")
        for schema_name, schema in schemas_by_namespace.get(namespace, {}).items():
            yield CheckResult(f"{name} against {schema_name}", _find_schema_error(schema, root))


def check_samples(directory: Path) -> Iterator[CheckResult]:
    """Parse each XML file below `directory` as the import does."""
    for path in sorted(directory.rglob("*.xml")):
        name = f"sample {path.relative_to(directory)}"
        try:
            [message] = read_bank_file(path)
        except InvalidMessageError as error:
            yield CheckResult(name, str(error))
            continue
        codes = ", ".join(str(status.code) for status in message.statuses)
        yield CheckResult(f"{name} ({codes or f'transactions: {len(message.transactions)}'})")


def _find_schema_error(schema: etree.XMLSchema, root: etree._Element) -> str | None:
    try:
        schema.assertValid(root)
    except etree.DocumentInvalid as error:
        return str(error)
    return None
