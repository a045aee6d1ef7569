"""Reads QR codes and text from page images."""
