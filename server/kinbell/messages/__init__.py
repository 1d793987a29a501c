"""Family messages for the patient's home screen."""
