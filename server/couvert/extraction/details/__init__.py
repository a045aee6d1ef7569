"""Reads the sender, title, date, category, tax year and deadline of a document."""
