"""Sorts an .osm file for GDAL, which silently drops a way that comes before its nodes."""

from collections.abc import Iterator
from contextlib import contextmanager
from itertools import pairwise
from pathlib import Path
from tempfile import TemporaryDirectory
from xml.etree import ElementTree

from pakadto.errors import PakadtoError

ELEMENT_TYPES = ["node", "way", "relation"]


@contextmanager
def open_sorted_file(file: Path) -> Iterator[Path]:
    """Yield `file`, or a sorted copy if it is in the order of an Overpass query or an editor."""
    try:
        sorted_root = None if is_sorted(file) else sort_elements(ElementTree.parse(file).getroot())
    except (ElementTree.ParseError, ValueError) as error:
        raise PakadtoError(f"{file} is damaged or not a map file: {error}") from error
    if sorted_root is None:
        yield file
        return
    with TemporaryDirectory() as directory:
        sorted_file = Path(directory) / "sorted.osm"
        ElementTree.ElementTree(sorted_root).write(sorted_file, "utf-8", xml_declaration=True)
        yield sorted_file


def is_sorted(file: Path) -> bool:
    keys = []
    for _, element in ElementTree.iterparse(file):
        if is_deleted(element):
            return False
        if element.tag in ELEMENT_TYPES:
            keys.append(get_sort_key(element))
            element.clear()
    return all(first < second for first, second in pairwise(keys))


def sort_elements(root: ElementTree.Element) -> ElementTree.Element:
    elements = [child for child in root if child.tag in ELEMENT_TYPES and not is_deleted(child)]
    # Overpass can list an element both with and without its tags. The fuller one wins.
    elements_by_key = {get_sort_key(element): element for element in sorted(elements, key=len)}
    sorted_root = ElementTree.Element("osm", version="0.6")
    sorted_root.extend(elements_by_key[key] for key in sorted(elements_by_key))
    return sorted_root


def get_sort_key(element: ElementTree.Element) -> tuple[int, int]:
    return ELEMENT_TYPES.index(element.tag), int(element.get("id", ""))


def is_deleted(element: ElementTree.Element) -> bool:
    """JOSM keeps a deleted element in the file until the edit is uploaded."""
    return element.get("action") == "delete"
