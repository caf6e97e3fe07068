"""Turns a valid source directory into the dataset's wire format."""

import re
from datetime import date
from pathlib import Path

from pakadto.schemas.dataset import (
    Area,
    AreaId,
    Connection,
    Dataset,
    FareRule,
    Landmark,
    NamedPoint,
    Notice,
    NoticeTranslations,
    RouteLine,
    StreetSection,
    Terminal,
)
from pakadto.settings import get_manila_date
from pakadto.source.directory import Source, read_source
from pakadto.source.problems import InvalidSourceError, Problem
from pakadto.source.rows import (
    ConnectionRow,
    FareRow,
    LandmarkRow,
    NoticeRow,
    PathRow,
    RouteRow,
    TerminalRow,
)
from pakadto.source.terminals import PathPosition, locate_terminals
from pakadto.validation.coordinates import build_service_area, check_areas, check_landmark_areas
from pakadto.validation.paths import check_paths, check_terminals
from pakadto.validation.tables import (
    check_connections,
    check_fares,
    check_landmarks,
    check_notices,
    check_routes,
)


def compile_dataset(directory: Path) -> Dataset:
    """Return today's dataset, with a placeholder version that publishing replaces."""
    today = get_manila_date()
    return build_dataset(load_valid_source(directory, today), today)


def load_valid_source(directory: Path, today: date) -> Source:
    """Raises InvalidSourceError with every problem in `directory`."""
    source = read_source(directory)
    if problems := find_problems(source, today):
        raise InvalidSourceError(problems)
    return source


def find_problems(source: Source, today: date) -> list[Problem]:
    """Run every check. A check skips the cells that failed to parse, so no problem cascades."""
    service_area = build_service_area(source)
    return [
        *source.list_syntax_problems(),
        *check_areas(source),
        *check_routes(source),
        *check_paths(source, service_area),
        *check_terminals(source, service_area),
        *check_fares(source.fares, today),
        *check_landmarks(source.landmarks, service_area),
        *check_landmark_areas(source, service_area),
        *check_notices(source),
        *check_connections(source.connections, service_area, today),
    ]


def build_dataset(source: Source, published_at: date) -> Dataset:
    """Lists are sorted, so that re-sorting a table in a spreadsheet changes no content."""
    terminals = source.group_terminals()
    routes = sorted(source.routes.rows, key=lambda row: (create_natural_sort_key(row.code), row.id))
    fare_rules, upcoming_fare_rules = partition_fare_rules(source.fares.rows, published_at)
    notices = sorted(source.notices.rows, key=lambda row: (row.start_date, row.id))
    connections = sorted(source.connections.rows, key=lambda row: row.id)
    landmarks = sorted(source.landmarks.rows, key=lambda row: (row.name.casefold(), row.point))
    area_names = {row.id: row.name for row in source.areas.rows}
    outlines = {area: [row.point for row in table.rows] for area, table in source.outlines.items()}
    return Dataset(
        schema_version=1,
        version=1,
        published_at=published_at,
        routes=[build_route(row, source.paths[row.id].rows, terminals[row.id]) for row in routes],
        fare_rules=fare_rules,
        landmarks=[build_landmark(row) for row in landmarks],
        areas=[Area(id=area, name=area_names[area], outline=outlines[area]) for area in AreaId],
        sea_outline=[row.point for row in source.sea_outline.rows],
        attribution=source.attribution,
        upcoming_fare_rules=upcoming_fare_rules,
        notices=[build_notice(row) for row in notices],
        connections=[build_connection(row) for row in connections],
    )


def create_natural_sort_key(code: str) -> str:
    """Return a sort key under which 3 precedes 3B, and 3B precedes 10."""
    return re.sub(r"\d+", lambda match: match[0].zfill(8), code)


def build_route(route: RouteRow, path: list[PathRow], terminals: list[TerminalRow]) -> RouteLine:
    points = [row.point for row in path]
    terminal_positions = locate_terminals(points, [row.point for row in terminals])
    vertex_positions = [PathPosition(index, 0, point) for index, point in enumerate(points)]
    positions = sorted({*vertex_positions, *terminal_positions})
    resolved_terminals = [
        Terminal(name=row.name, path_index=positions.index(position), is_stand=row.stand)
        for row, position in zip(terminals, terminal_positions, strict=True)
    ]
    segment_streets = [path[position.vertex_index].street for position in positions[:-1]]
    return RouteLine(
        id=route.id,
        code=route.code,
        name=route.name,
        signboard=route.signboard,
        area=route.area,
        vehicle_kinds=route.vehicle_kinds,
        path=[position.point for position in positions],
        direction=route.direction,
        color=route.color.upper(),
        fare_zone_id=route.fare_zone,
        active=route.active,
        terminals=sorted(resolved_terminals, key=lambda terminal: terminal.path_index),
        streets=[
            StreetSection(name=street, start_index=index)
            for index, street in enumerate(segment_streets)
            if index == 0 or street != segment_streets[index - 1]
        ],
        path_quality=route.path_quality,
        source=route.source,
        source_date=route.source_date,
        is_unconfirmed=route.unconfirmed,
        unmapped_end=route.unmapped_end,
    )


def partition_fare_rules(
    rows: list[FareRow], published_at: date
) -> tuple[list[FareRule], list[FareRule]]:
    """Return the rules in effect on `published_at`, and the later ones. Earlier ones are dropped.

    Version 1.0 of the app charges every rule in fareRules, whatever its date.
    """
    current_rules: dict[str, FareRule] = {}
    upcoming_rules = []
    for row in sorted(rows, key=lambda row: (row.zone, row.vehicle_kind, row.effective_date)):
        rule_id = f"{row.zone}-{row.vehicle_kind}"
        # Validation ensures a rule in effect today, but the bundle may have an earlier date.
        if row.effective_date <= published_at or rule_id not in current_rules:
            current_rules[rule_id] = build_fare_rule(rule_id, row)
        else:
            upcoming_rules.append(build_fare_rule(f"{rule_id}-{row.effective_date}", row))
    return list(current_rules.values()), upcoming_rules


def build_fare_rule(rule_id: str, row: FareRow) -> FareRule:
    return FareRule(
        id=rule_id,
        zone_id=row.zone,
        vehicle_kind=row.vehicle_kind,
        base_fare=row.base_fare,
        base_km=row.base_km,
        per_km=row.per_km,
        min_fare=row.min_fare,
        effective_date=row.effective_date,
        is_estimated=row.estimated,
        source=row.source,
    )


def build_landmark(row: LandmarkRow) -> Landmark:
    return Landmark(
        name=row.name,
        aliases=row.aliases,
        category=row.category,
        lat=row.lat,
        lng=row.lng,
        area=row.area,
        barangay=row.barangay,
        is_major=row.major,
        short_name=row.short_name,
    )


def build_notice(row: NoticeRow) -> Notice:
    return Notice(
        id=row.id,
        route_ids=sorted(row.route_ids),
        start_date=row.start_date,
        end_date=row.end_date,
        text=row.text,
        translations=NoticeTranslations(fil=row.text_fil, hil=row.text_hil),
        source=row.source,
    )


def build_connection(row: ConnectionRow) -> Connection:
    return Connection(
        id=row.id,
        mode=row.mode,
        place=NamedPoint(name=row.place, lat=row.place_lat, lng=row.place_lng),
        pickup=NamedPoint(name=row.pickup, lat=row.pickup_lat, lng=row.pickup_lng),
        year=row.year,
        source=row.source,
    )
