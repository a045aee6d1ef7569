import pytest

from couvert.extraction.naming import Title, choose_title


def test_user_title_takes_precedence():
    assert choose_title(" Re: Miete ", "Rechnung", "scan.pdf").text == "Re: Miete"


@pytest.mark.parametrize("prefix", ["Fwd: ", "WG: AW: ", "TR : ", "I: ", "FW:", "[EXTERN] Re[2]: "])
def test_subject_loses_prefixes(prefix):
    assert choose_title(None, f"{prefix}Info: Ihre Rechnung", "a.pdf").text == "Info: Ihre Rechnung"


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("Lohnausweis_2026.PDF", "Lohnausweis 2026"),
        (r"C:\Scans\Police.jpeg", "Police"),
        ("Brief vom 4.1.2027", "Brief vom 4.1.2027"),
    ],
)
def test_file_name_is_title_when_subject_is_only_a_prefix(file_name, expected):
    assert choose_title("", "Fwd:", file_name).text == expected


def test_title_has_no_control_characters():
    assert choose_title(None, "Miete\x00\r\n\u202eJanuar", None).text == "Miete Januar"


def test_title_is_limited_to_200_characters():
    assert choose_title(None, "a" * 300, None).text == "a" * 200


def test_title_is_empty_and_provisional_without_any_source():
    assert choose_title(None, None, None) == Title("", is_provisional=True)


def test_user_title_is_final_even_if_it_looks_generated():
    assert choose_title("Scan 7", None, "a.pdf") == Title("Scan 7", is_provisional=False)


@pytest.mark.parametrize(
    "file_name",
    [
        "IMG_0412.JPG",
        "Scan 0007.pdf",
        "document(3).pdf",
        "20260114.pdf",
        "PXL_20260114_093012345.NIGHT.jpg",
        "IMG-20260114-WA0003.jpg",
        "WhatsApp Image 2026-01-14 at 09.30.12.jpeg",
        "WhatsApp Bild 2026-01-14 um 09.30.12_3fa9c1de.jpg",
        "threema-20260114-093012.jpg",
        "SKM_C250i26011409300.pdf",
        "BRN3C2AF4A1B2C3_000412.pdf",
        "Adobe Scan 14 Jan 2026.pdf",
        "Gescanntes Dokument 2.pdf",
        "Bildschirmfoto 2026-01-14 um 09.30.12.png",
        "Numérisation_20260114 (2).pdf",
        "Capture d\u2019écran 2026-01-14 à 09.30.12.png",
        "Sans titre - copie.docx",
        "Scansione del 14 gen 2026.pdf",
        "Senza titolo 3.pdf",
        "ScannedDocument.pdf",
        "fdecbaad-8c1e-4b7a-9f3d-abcdefabcdef.pdf",
        "xK9fQzLm4PaWb.pdf",
        "RE-2026-0417.pdf",
    ],
)
def test_generated_file_name_is_provisional(file_name):
    assert choose_title(None, None, file_name).is_provisional


@pytest.mark.parametrize(
    "file_name",
    [
        "Mietvertrag.pdf",
        "Scan Mietvertrag 2.pdf",
        "Lohnausweis2026.pdf",
        "Säule 3a.pdf",
        "Bail.pdf",
        "AHV 2026.pdf",
        "CV.pdf",
        "Façade.jpg",
        "Договор.pdf",
    ],
)
def test_file_name_that_a_person_chose_is_final(file_name):
    assert not choose_title(None, None, file_name).is_provisional
