"""Call state, ring deadlines and WebRTC signaling."""
