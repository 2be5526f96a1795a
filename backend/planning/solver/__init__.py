"""Proposes assignments for a set of gaps. It takes plain data and touches no database.

`search` imports OR-Tools, which only the compute worker should load.
"""
