"""The recorder process. `receiver` and `segments` need neither Flask nor the database."""
