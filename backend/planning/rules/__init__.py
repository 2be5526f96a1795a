"""Planning rules as pure functions over plain data. Nothing here reads the database."""
