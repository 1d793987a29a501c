"""Care groups, their members and invites, and the access checks that scope requests to them."""
