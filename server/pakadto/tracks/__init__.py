"""Makes a route's path file from a ride recording, a drawn line or a GTFS feed."""
