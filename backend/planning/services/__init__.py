"""Writes with side effects. Each runs inside a company scope."""
