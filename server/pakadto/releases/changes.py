"""Describes the differences between two contents."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any, Literal

from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.content import Content

Item = dict[str, Any]


@dataclass(frozen=True)
class Collection:
    """A list in the dataset. The templates are formatted with an item's fields."""

    noun: str
    key_template: str
    label_template: str


DATASET_COLLECTIONS = {
    "routes": Collection("route", "{id}", "{code} {name}"),
    "fareRules": Collection("fare rule", "{id}", "{id}"),
    "upcomingFareRules": Collection(
        "upcoming fare rule", "{id}", "{id} ({baseFare:g} + {perKm:g}/km)"
    ),
    "notices": Collection("notice", "{id}", "{id} ({startDate} to {endDate})"),
    "connections": Collection("connection", "{id}", "{id}"),
    "landmarks": Collection("landmark", "{area} {name}", "{name} ({area})"),
    "areas": Collection("area", "{id}", "{name}"),
}


@dataclass(frozen=True)
class Change:
    action: Literal["added", "removed", "changed"]
    noun: str
    description: str

    def __str__(self) -> str:
        return f"{self.action} {self.noun} {self.description}"


def list_changes(kind: ArtifactKind, old: Content, new: Content) -> list[Change]:
    changes: list[Change] = []
    for name in list_changed_fields(old, new):
        if kind is ArtifactKind.DATASET and name in DATASET_COLLECTIONS:
            changes += compare_items(
                DATASET_COLLECTIONS[name], old.get(name, []), new.get(name, [])
            )
        else:
            changes.append(Change("changed", "field", describe_field(name, old, new)))
    return changes


def summarize_changes(changes: list[Change]) -> str:
    """Return counts, such as "2 routes added, 1 fare rule changed"."""
    counts = Counter((change.noun, change.action) for change in changes)
    return ", ".join(
        f"{count} {noun}{'' if count == 1 else 's'} {action}"
        for (noun, action), count in counts.items()
    )


def compare_items(collection: Collection, old: list[Item], new: list[Item]) -> Iterator[Change]:
    old_items, new_items = index_items(collection, old), index_items(collection, new)
    for key, item in (old_items | new_items).items():
        label = collection.label_template.format_map(item)
        if key not in old_items:
            yield Change("added", collection.noun, label)
        elif key not in new_items:
            yield Change("removed", collection.noun, label)
        elif item != old_items[key]:
            names = list_changed_fields(old_items[key], item)
            details = ", ".join(describe_field(name, old_items[key], item) for name in names)
            yield Change("changed", collection.noun, f"{label}: {details}")


def index_items(collection: Collection, items: list[Item]) -> dict[tuple[str, int], Item]:
    """Index by key and occurrence number, because landmarks can share a name."""
    occurrences: Counter[str] = Counter()
    index = {}
    for item in items:
        key = collection.key_template.format_map(item)
        occurrences[key] += 1
        index[key, occurrences[key]] = item
    return index


def list_changed_fields(old: Item, new: Item) -> list[str]:
    return [name for name in old | new if old.get(name) != new.get(name)]


def describe_field(name: str, old: Item, new: Item) -> str:
    old_value, new_value = old.get(name), new.get(name)
    if isinstance(old_value, list | dict) or isinstance(new_value, list | dict):
        return name
    return f"{name} {old_value!r} -> {new_value!r}"
