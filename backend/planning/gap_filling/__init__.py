"""Runs the solver on the stored plan, presents its proposals and applies them."""
