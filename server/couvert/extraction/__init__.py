"""Turns the bytes of a file or message into text, a PDF, a thumbnail and payment slips.

This package imports neither Flask nor the database. `file_types`, `mail.message` and `naming`
are safe in any thread. `pipeline` calls PDFium and Tesseract, which are not thread-safe, and
belongs in a worker process.
"""
