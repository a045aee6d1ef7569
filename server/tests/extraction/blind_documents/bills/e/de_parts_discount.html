<!doctype html><html lang=de><meta charset=utf-8>
<body style="font:9pt Liberation Mono"><h2 style="font-family:Liberation Sans;border-bottom:4px solid #fa0">RIEDLE Werkzeugtechnik KG</h2>Bleicherweg 55, 88212 Ravensburg<pre>

Firma                          R E C H N U N G
Mechanik Oertli AG             Beleg-Nr.  Kunde   Datum
Industriering 9                440918     D20417  08.12.2026
CH-9200 Gossau

Lieferschein 331870 vom 07.12.2026, Ihre Bestellung B-771

Pos Artikel                    Menge  E-Preis   Gesamt
 10 VHM-Fräser D8 Z4              20    31,40   628,00
 20 Wendeplatte CNMG 1204         50     8,15   407,50
    Fracht und Verpackung                        28,00
------------------------------------------------------
    Endbetrag EUR                             1.063,50

bis 18.12.2026 mit 2 % Skonto = 1.042,23 EUR
bis 07.01.2027 ohne Abzug     = 1.063,50 EUR</pre>Steuerfreie Ausfuhrlieferung gem. § 4 Nr. 1a UStG. Zolltarif 82077010. Es gelten unsere AGB.<p style="position:fixed;left:0;right:0;bottom:0;font-size:7pt">IBAN DE77 6805 0101 1592 2732 53 · USt-ID DE236496529 · HRA 550912 Ulm
<div style="break-before:page"><h4>Verkaufs- und Lieferbedingungen (Stand 01.03.2025)</h4><div style="columns:2;font:8pt Liberation Sans">§ 1 Unsere Angebote sind freibleibend. Abweichende Bedingungen des Bestellers gelten nur, wenn wir ihnen schriftlich zustimmen.<p>§ 2 Die Preise gelten ab Werk. Bei Aufträgen unter 100,00 EUR berechnen wir einen Zuschlag von 15,00 EUR. Zoll und Einfuhrsteuer trägt der Besteller.<p>§ 3 Bei Verzug berechnen wir Zinsen von neun Prozentpunkten über dem Basiszinssatz. Skonto wird nur gewährt, wenn alle älteren Rechnungen bezahlt sind.<p>§ 4 Die Ware bleibt bis zur vollständigen Bezahlung unser Eigentum. Mängel sind innerhalb von 8 Tagen zu rügen.<p>§ 5 Gerichtsstand ist Ravensburg. Es gilt deutsches Recht.</div></div>
