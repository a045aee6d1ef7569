<!doctype html><html lang=de><meta charset=utf-8>
<style>@page{size:80mm 150mm;margin:4mm}</style><body style="font:8pt DejaVu Sans Mono;margin:0"><center><b style="font-size:12pt">BAUMARKT HÄMMERLI</b><br>Industrieweg 4, 5600 Lenzburg<br>Tel. 062 891 44 20</center><pre style="font:inherit">
Dispersion weiss 5l      34.90 A
Farbroller 25cm           8.50 A
Abdeckband 2 x 3.95       7.90 A
--------------------------------
<b>TOTAL CHF                51.30</b>
Debit Mastercard         51.30
XXXXXXXXXXXX4418 contactless
Trm-Id 31880412 Aut. 771902

A MWST 8.1%  51.30   3.84
CHE-171.125.561 MWST

14.11.26 10:42 Kasse 3 Bon 5518</pre><center>Es bediente Sie Frau Sager<br>Umtausch innert 14 Tagen mit Kassenbon<br>Danke für Ihren Einkauf!
