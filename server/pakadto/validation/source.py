"""Runs every check. A check skips the cells that failed to parse, so no problem cascades."""

from pakadto.source.directory import Source
from pakadto.source.problems import Problem
from pakadto.validation.areas import build_service_area, check_areas
from pakadto.validation.fares import check_fares
from pakadto.validation.landmarks import check_landmarks
from pakadto.validation.paths import check_paths
from pakadto.validation.routes import check_routes
from pakadto.validation.terminals import check_terminals


def find_problems(source: Source) -> list[Problem]:
    service_area = build_service_area(source)
    return [
        *source.list_syntax_problems(),
        *check_areas(source),
        *check_routes(source),
        *check_paths(source, service_area),
        *check_terminals(source, service_area),
        *check_fares(source.fares),
        *check_landmarks(source.landmarks, service_area),
    ]
