from dev.contracts.files import check_messages, check_samples
from tests.factories.camt import build_camt, build_entry


def write_schema(directory, document_content):
    """Write an XSD for pain.001 whose `Document` has `document_content`."""
    (directory / "pain001.xsd").write_text(
        f"""<schema xmlns="http://www.w3.org/2001/XMLSchema"
          targetNamespace="urn:iso:std:iso:20022:tech:xsd:pain.001.001.09">
          <element name="Document"><complexType>{document_content}</complexType></element>
        </schema>"""
    )


def list_errors(directory, name_prefix):
    results = check_messages(directory)
    return [result.error for result in results if result.name.startswith(name_prefix)]


def test_message_that_a_schema_accepts_passes(tmp_path):
    write_schema(tmp_path, '<sequence><any processContents="skip"/></sequence>')

    assert list_errors(tmp_path, "pain.001, QRR") == [None]


def test_message_that_a_schema_refuses_fails(tmp_path):
    write_schema(tmp_path, "")

    [error] = list_errors(tmp_path, "pain.001, QRR")

    assert "Element content is not allowed" in error


def test_message_without_a_schema_fails(tmp_path):
    assert list_errors(tmp_path, "camt.053") == [
        "no XSD has the target namespace urn:iso:std:iso:20022:tech:xsd:camt.053.001.08"
    ]


def test_only_the_sample_that_the_import_refuses_fails(tmp_path):
    (tmp_path / "a.xml").write_bytes(build_camt(build_entry()))
    (tmp_path / "b.xml").write_bytes(build_camt(build_entry(amount="NaN")))

    assert [result.error is None for result in check_samples(tmp_path)] == [True, False]
