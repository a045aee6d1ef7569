"""Invoices: their details, lists, summary and warnings."""
