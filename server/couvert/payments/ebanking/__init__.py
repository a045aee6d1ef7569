"""Paying in one's own e-banking: pain.001 files and QR-bills that the user takes to their bank."""
