"""Reads flights from a ticket file. No module in this package accesses the database."""
