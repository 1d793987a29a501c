"""Wire formats of radio gateways."""
