"""Reads one layer of a vector file through pyogrio."""

from dataclasses import dataclass
from pathlib import Path

import pyogrio.raw
import shapely

from pakadto.errors import PakadtoError
from pakadto.source.cells import normalize_cell

WGS84_NAMES = (None, "EPSG:4326", "EPSG:4979", "OGC:CRS84")


@dataclass(frozen=True)
class Feature:
    fields: dict[str, str]
    """Non-null values, by lowercase field name."""
    geometry: shapely.Geometry | None
    """None if it is absent or beyond repair, such as a ring with one vertex."""

    def get_values(self, *field_names: str) -> list[str]:
        return [self.fields[name] for name in field_names if self.fields.get(name)]


def read_features(dataset: Path | str, layer: int | str, **read_options: object) -> list[Feature]:
    """`read_options` are passed to pyogrio.raw.read."""
    metadata, ids, wkb, columns = pyogrio.raw.read(
        dataset, layer=layer, return_fids=True, datetime_as_string=True, **read_options
    )
    if wkb is not None and metadata["crs"] not in WGS84_NAMES:
        raise PakadtoError(
            f"{dataset} uses the projection {metadata['crs']}; export it as WGS 84 (EPSG:4326)"
        )
    column_by_name = dict(zip(map(str.lower, metadata["fields"]), columns, strict=True))
    geometries = [None] * len(ids) if wkb is None else shapely.from_wkb(wkb, on_invalid="fix")
    return [
        Feature(
            {
                name: normalize_cell(str(column[index]))
                for name, column in column_by_name.items()
                if column[index] is not None
            },
            geometry,
        )
        for index, geometry in enumerate(geometries)
    ]
