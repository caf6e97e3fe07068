"""Writes (lat, lng) lines in each format that import-track reads."""

import json
import zipfile
from datetime import UTC, datetime


def write_gpx(file, *segments):
    body = "".join(
        "<trkseg>"
        + "".join(f'<trkpt lat="{lat}" lon="{lng}"/>' for lat, lng in points)
        + "</trkseg>"
        for points in segments
    )
    file.write_text(f'<?xml version="1.0"?><gpx version="1.1"><trk>{body}</trk></gpx>')


def write_timed_gpx(file, *segments):
    """Each segment maps a Unix time, or None, to a point."""

    def format_fix(time_s, point):
        time = (
            "" if time_s is None else f"<time>{datetime.fromtimestamp(time_s, UTC):%FT%TZ}</time>"
        )
        return f'<trkpt lat="{point[0]}" lon="{point[1]}">{time}</trkpt>'

    body = "".join(
        f"<trkseg>{''.join(format_fix(*fix) for fix in fixes.items())}</trkseg>"
        for fixes in segments
    )
    file.write_text(f'<?xml version="1.0"?><gpx version="1.1"><trk>{body}</trk></gpx>')


def write_gpx_route(file, points):
    body = "".join(f'<rtept lat="{lat}" lon="{lng}"/>' for lat, lng in points)
    file.write_text(f'<?xml version="1.0"?><gpx version="1.1"><rte>{body}</rte></gpx>')


def format_kml_line(points):
    coordinates = " ".join(f"{lng},{lat},0" for lat, lng in points)
    return f"<LineString><coordinates>{coordinates}</coordinates></LineString>"


def format_kml(points):
    return f"""<?xml version="1.0"?>
        <kml xmlns="http://www.opengis.net/kml/2.2"><Document>
        <Folder><Placemark><Point><coordinates>122.9,10.6</coordinates></Point></Placemark></Folder>
        <Folder><Placemark><name>Route</name>
        {format_kml_line(points)}
        </Placemark></Folder></Document></kml>"""


def write_kml(file, points):
    file.write_text(format_kml(points))


def write_kmz(file, points):
    with zipfile.ZipFile(file, "w") as archive:
        archive.writestr("doc.kml", format_kml(points))


def write_geojson(file, *lines):
    """The lines are named "Line 1", "Line 2" and so on."""
    features = [
        {
            "type": "Feature",
            "properties": {"name": f"Line {number}"},
            "geometry": {"type": "LineString", "coordinates": [[lng, lat] for lat, lng in points]},
        }
        for number, points in enumerate(lines, start=1)
    ]
    file.write_text(json.dumps({"type": "FeatureCollection", "features": features}))


def write_gtfs(file, *shapes, member_prefix=""):
    """Write route R1. Its shapes S0, S1 and so on alternate between the two directions."""
    tables = {
        "routes": ["route_id,route_long_name", "R1,Test Route"],
        "trips": ["trip_id,route_id,direction_id,shape_id"],
        "shapes": ["shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence"],
    }
    for index, points in enumerate(shapes):
        tables["trips"].append(f"T{index},R1,{index % 2},S{index}")
        rows = [f"S{index},{lat},{lng},{sequence}" for sequence, (lat, lng) in enumerate(points)]
        # GTFS orders points by shape_pt_sequence, not by row.
        tables["shapes"] += reversed(rows)
    with zipfile.ZipFile(file, "w") as archive:
        for name, rows in tables.items():
            archive.writestr(f"{member_prefix}{name}.txt", "\n".join(rows) + "\n")
