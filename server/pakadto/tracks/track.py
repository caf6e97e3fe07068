"""A line in an imported file, and the choice among several."""

from dataclasses import dataclass

from pakadto.errors import PakadtoError
from pakadto.schemas.dataset import LatLng
from pakadto.source.cells import normalize_cell


@dataclass(frozen=True)
class Track:
    names: list[str]
    """The id and the names that the file gives the line; possibly none."""
    parts: list[list[LatLng]]
    """In driving order. A paused recording, or a route's two directions, has several."""


def select_tracks(tracks: list[Track], selectors: list[str]) -> list[Track]:
    """Return one track per selector, which is a name or a position such as "#2"."""
    if selectors:
        return [select_track(tracks, selector) for selector in selectors]
    if len(tracks) > 1:
        raise create_selection_error(f"the file has {len(tracks)} lines", tracks)
    return tracks


def select_track(tracks: list[Track], selector: str) -> Track:
    key = normalize_cell(selector).casefold()
    matches = [
        track
        for number, track in enumerate(tracks, start=1)
        if key in [f"#{number}", *map(str.casefold, track.names)]
    ]
    if len(matches) != 1:
        raise create_selection_error(f"{len(matches)} lines match {selector!r}", tracks)
    return matches[0]


def create_selection_error(cause: str, tracks: list[Track]) -> PakadtoError:
    choices = [
        f"  #{number}  {', '.join(track.names) or '(unnamed)'}"
        for number, track in enumerate(tracks, start=1)
    ]
    return PakadtoError("\n".join([f"{cause}; choose with --line NAME or --line '#N':", *choices]))
