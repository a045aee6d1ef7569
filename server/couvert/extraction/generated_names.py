"""Recognises the file names that cameras, scanners, messengers and browsers generate."""

import re
import unicodedata

_DEVICE_WORDS = """
    img image dsc dscn dscf dcim pxl mvimg cimg imgp gopr dji sam pano hdr burst portrait night raw
    cover original fullsizerender camera cam pic pict snapshot capture skm skmbt kmbt ccf cce ccd
    brn brw sclx epson canon brother xerox ricoh kyocera lexmark fujitsu samsung sharp konica
    minolta bizhub taskalfa toshiba scansnap multifunction multifunktionsdrucker printer drucker
    imprimante stampante device scanner mfp ocr
"""
_APP_WORDS = """
    whatsapp signal telegram threema viber messenger snapchat received adobe camscanner genius
    swiftscan scanbot scannable tapscanner office microsoft lens word outlook gmail google drive
    dropbox ios android iphone pdf jpg jpeg png heic tif tiff doc docx tmp temp blob att ilovepdf
    merged compressed rotated converted download downloads getfile getdocument getpdf viewer view
    show index print output export data aspx php inv ref
"""
_WORDS_BY_LANGUAGE = {
    "de": """
        scan scans gescannt gescannte gescanntes eingescannt eingescanntes dokument dokumente
        dokumentenscan datei bild foto bildschirmfoto aufnahme seite kopie neu neue neues unbenannt
        unbenanntes ohne titel namen anhang anlage mappe tabelle textdokument herunterladen
        vom von aus mit dem einem
        januar februar marz mai juni juli oktober dezember mrz okt dez
    """,
    "fr": """
        numerisation numerise numerisee numeriser scanne document documents fichier photo ecran
        page copie nouveau nouvelle sans titre nom piece jointe classeur telechargement avec par
        janvier fevrier mars avril juin juillet aout septembre octobre novembre decembre
        janv fevr avr juil
    """,
    "it": """
        scansione scansioni scansionato acquisizione digitalizzato documento documenti immagine
        schermata istantanea pagina copia nuovo nuova senza titolo nome allegato cartel scaricato
        alle del con
        gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre dicembre
        gen mag giu lug ago set ott dic
    """,
    "en": """
        scanned scanning file files picture screenshot screen shot copy new untitled unnamed noname
        unknown attachment book text pasted edited from with the
        january february march april may june july august september october november december
        jan feb mar apr jun jul aug sep sept oct nov dec
    """,
}
_GENERATED_WORDS = frozenset(
    " ".join([_DEVICE_WORDS, _APP_WORDS, *_WORDS_BY_LANGUAGE.values()]).split()
)
_MIN_WORD_LENGTH = 3
_LETTERS = re.compile(r"[^\W\d_]+")
_CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])")
# A UUID, a hexadecimal number, or a token in which digits and letters alternate.
_IDENTIFIER = re.compile(
    r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}"
    r"|(?<![a-z0-9])(?:(?=[a-f]*\d)[0-9a-f]{6,}|[a-z]*(?:\d+[a-z]+){2}[a-z0-9]*)(?![a-z0-9])",
    re.IGNORECASE,
)


def is_generated_name(stem: str) -> bool:
    """Return whether `stem` holds only numbers, dates, identifiers and words such as "Scan"."""
    decomposed = unicodedata.normalize("NFKD", stem)
    text = "".join(character for character in decomposed if not unicodedata.combining(character))
    if text.isalpha() and 1 < len(text) < _MIN_WORD_LENGTH:
        return False  # An abbreviation, such as "CV".
    return all(map(_is_generated_word, _LETTERS.findall(_IDENTIFIER.sub(" ", text))))


def _is_generated_word(word: str) -> bool:
    return word.casefold() in _GENERATED_WORDS or all(
        len(part) < _MIN_WORD_LENGTH or part.casefold() in _GENERATED_WORDS
        for part in _CAMEL_CASE_BOUNDARY.split(word)
    )
