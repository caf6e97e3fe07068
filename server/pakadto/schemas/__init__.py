"""Wire formats. The app's types are generated from these models through openapi.json."""
