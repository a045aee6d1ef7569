"""Invoice data that a PDF embeds as XML: ZUGFeRD, Factur-X and XRechnung."""
