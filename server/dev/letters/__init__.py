"""Invented letters and QR-bills, rendered as PDFs for the seed, the dev console and tests."""
