"""Read models: few queries, plain rows, and payloads that views return as they are."""
