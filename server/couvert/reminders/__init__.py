"""E-mail reminders of due invoices, failed payments and expiring bank consents."""
