"""Paid plans: upgrade, yearly renewal, cancellation, and their QR-bills and collection."""
