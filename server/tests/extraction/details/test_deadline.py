from datetime import date

import pytest

from tests.extraction.details.builders import read_letter

DATELINE = "Bern, 04.01.2027\n\n"


def read_deadline(text):
    details = read_letter(DATELINE + text)
    origin = details.origins.get("deadline")
    return details.deadline, origin and origin.rule


@pytest.mark.parametrize(
    "text",
    [
        "Bitte senden Sie uns das Formular bis spätestens Mittwoch, 27. Januar 2027 zurück.",
        "Wir bitten Sie, die Hecke bis zum 27.01.2027 zu stutzen.",
        "Senden Sie uns die Belege bis 27. Januar.",
        "Das Formular ist bis am 27.01.2027 bei uns einzureichen.",
        "Ihre Unterlagen müssen spätestens am 27. Januar 2027 bei uns eintreffen.",
        "Anmeldungen nehmen wir bis 27. Januar 2027 entgegen.",
        "Damit wir den Betrag überweisen können, benötigen wir Ihre IBAN bis 27.01.2027.",
        "Falls Sie das Modell wechseln möchten, teilen Sie uns dies bis 27. Januar 2027 mit.",
        "Ihr Ausweis ist bis 31.03.2027 gültig; bitte erneuern Sie ihn bis 27.01.2027.",
        "Wir setzen Ihnen eine Frist bis 27. Januar 2027, um Stellung zu nehmen.",
        "Wir danken Ihnen für die Rücksendung des Vertrags bis zum 27. Januar 2027.",
        "Wir freuen uns auf Ihre Zusage bis 27.1.2027.",
        "Zählerstand melden      bis 27.01.2027",
        "Nous vous prions de nous retourner le formulaire d’ici au 27 janvier 2027.",
        "Veuillez libérer la cave avant le 27 janvier 2027.",
        "Le dossier doit nous parvenir au plus tard le 27 janvier 2027.",
        "Nous vous invitons dès lors à régulariser la situation jusqu’au 27 janvier 2027.",
        "Vous avez jusqu’au 27 janvier 2027 pour nous transmettre les pièces.",
        "Nous vous impartissons un délai au 27 janvier 2027 pour compléter le dossier.",
        "La invitiamo a comunicarci la lettura entro e non oltre il 27 gennaio 2027.",
        "Il modulo va compilato e rispedito entro il 27.01.2027.",
        "Vi chiediamo di sgomberare la cantina entro mercoledì 27 gennaio 2027.",
        "Please return the signed form no later than 27 January 2027.",
        "Let us know by January 27 if you are coming.",
        "The signed copy must reach us on or before 27 January 2027.",
        "Please note that the form must be returned by 27 January 2027.",
        "Sign the form and return it in the envelope by 27 January 2027.",
        "Damit die Auszahlung weiterläuft, ist uns der Vertrag bis 27.01.2027 einzureichen.",
        "Bitte melden Sie Ihr Kind für die Herbstferien bis 27. Januar 2027 an.",
        "Please send us proof of payment by 27 January 2027.",
        "We therefore ask you to vacate the garage by 27 January 2027.",
    ],
)
def test_request_with_a_last_day_is_a_deadline(text):
    assert read_deadline(text)[0] == date(2027, 1, 27)


@pytest.mark.parametrize(
    "text",
    [
        "Anmeldeschluss ist der 27. Januar 2027.",
        "Einreichefrist:     27.01.2027",
        "Délai d’inscription : mercredi 27 janvier 2027",
        "Termine di risposta: 27.01.2027",
        "The deadline for your reply is 27 January 2027.",
    ],
)
def test_label_gives_the_deadline(text):
    assert read_deadline(text) == (date(2027, 1, 27), "find_deadline_label")


@pytest.mark.parametrize(
    "text",
    [
        "Bitte überweisen Sie den Betrag bis 27. Januar 2027.",
        "Wir bitten Sie, die Rechnung bis 27.01.2027 zu begleichen.",
        "Zahlungsfrist: 27.01.2027",
        "Bitte beachten Sie, dass der Lift bis 27. Januar 2027 ausser Betrieb ist.",
        "Bitte parkieren Sie vom 25. bis 27. Januar 2027 nicht vor dem Haus.",
        "Wir senden Ihnen die Police bis 27. Januar 2027.",
        "Unser Angebot gilt bis 27. Januar 2027, bitte rufen Sie uns an.",
        "Sie können den Vertrag bis 27. Januar 2027 kündigen.",
        "Bitte melden Sie sich am 27. Januar 2027 um 9 Uhr am Empfang.",
        "Abmeldungen sind bis 27.01.2027 kostenlos.",
        "Bitte antworten Sie innert 30 Tagen.",
        "Wir hatten Sie gebeten, das Formular bis 15.12.2026 einzureichen.",
        "Umtausch und Rückgabe mit Kassenbon bis 27.01.2027 möglich",
        "Bitte benutzen Sie bis 27. Januar 2027 den Hintereingang.",
        "Veuillez verser la prime d’ici au 27 janvier 2027.",
        "Nous vous enverrons la police d’ici au 27 janvier 2027.",
        "L’offerta è valida fino al 27 gennaio 2027.",
        "La preghiamo di utilizzare le scale fino al 27 gennaio 2027.",
        "We will send you the contract by 27 January 2027.",
        "Please use the side entrance until 27 January 2027.",
    ],
)
def test_other_date_is_not_a_deadline(text):
    assert read_deadline(text) == (None, None)


def test_request_continues_over_a_line_break():
    text = (
        "Wir bitten Sie, uns das ausgefüllte und unterzeichnete Formular bis\n27.01.2027 zu senden."
    )

    assert read_deadline(text) == (date(2027, 1, 27), "find_request")


def test_earliest_deadline_counts():
    text = "Bitte senden Sie die Belege bis 31.03.2027. Bitte melden Sie sich bis 27.01.2027 an."

    assert read_deadline(text)[0] == date(2027, 1, 27)


def test_quote_is_cut_at_words_around_the_date():
    text = (
        "Please complete the enclosed form in block capitals and return it to our office by "
        "27 January 2027 in the prepaid envelope that we have enclosed."
    )

    assert read_letter(DATELINE + text).deadline_quote == (
        "… form in block capitals and return it to our office by ",
        "27 January 2027",
        " in the prepaid envelope that …",
    )


@pytest.mark.parametrize(
    "text",
    [
        "Die Arbeiten müssen bis 27. Januar 2027 abgeschlossen sein.",
        "Please do not park in the yard until 27 January 2027.",
    ],
)
def test_end_of_a_disruption_is_no_deadline(text):
    assert read_deadline(text) == (None, None)


def test_right_of_return_on_a_till_receipt_is_no_deadline():
    assert read_deadline("#Kassenbon\n\nToner    89.90\n\nRückgabe bis 27.01.2027") == (None, None)
