"""Call and nurse-call history, with CSV export."""
