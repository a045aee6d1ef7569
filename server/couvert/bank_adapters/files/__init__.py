"""Pays from the collection account by ISO 20022 files: pain.001 out, pain.002 and camt in."""
