"""Reminders of documents, due invoices, failed payments and expiring bank consents."""
