"""The permission table. Every module here that defines `ROWS` adds its feature's routes."""
