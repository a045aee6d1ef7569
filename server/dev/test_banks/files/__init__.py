"""The bank of the collection account: it reads pain.001, and writes pain.002 and camt."""
