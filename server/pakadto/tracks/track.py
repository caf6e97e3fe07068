"""A line in an imported file, and the choice among several."""

from dataclasses import dataclass
from enum import Enum, auto

from pakadto.errors import PakadtoError
from pakadto.schemas.dataset import LatLng
from pakadto.source.cells import normalize_cell


class TrackKind(Enum):
    LOGGED = auto()
    """A GPX track, which is usually a recording."""
    PLANNED = auto()
    """A GTFS or GPX route, which is never a recording and has its parts in driving order."""
    GEOMETRY = auto()
    """A KML or GeoJSON line, which is usually a drawing and can have its parts in any order."""


@dataclass(frozen=True)
class Track:
    names: list[str]
    """The id and the names that the file gives the line; possibly none."""
    kind: TrackKind
    parts: list[list[LatLng]]
    """A paused recording, or a route's two directions, has several."""
    times_s: list[float] | None = None
    """One for each point of the concatenated parts."""
    problem: str | None = None
    """Why the line cannot be imported, as the predicate of a sentence."""
    warning: str | None = None

    @property
    def label(self) -> str:
        return ", ".join(self.names) or "(unnamed)"


def select_tracks(tracks: list[Track], selectors: list[str]) -> list[Track]:
    """Return one track per selector, which is a name or a number such as "#2"."""
    if not selectors and len(tracks) > 1:
        raise create_selection_error(f"the file has {len(tracks)} lines", tracks)
    selected_tracks = [select_track(tracks, selector) for selector in selectors] or tracks
    for track in selected_tracks:
        if track.problem:
            raise PakadtoError(f"route {track.label} {track.problem}")
    return selected_tracks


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
    choices = [f"  #{number}  {track.label}" for number, track in enumerate(tracks, start=1)]
    return PakadtoError("\n".join([f"{cause}; choose with --line NAME or --line '#N':", *choices]))
