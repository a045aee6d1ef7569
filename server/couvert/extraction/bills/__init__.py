"""Finds payment slips and due dates in QR payloads and page text."""
