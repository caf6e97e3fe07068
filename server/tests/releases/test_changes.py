from pakadto.releases.artifacts import ArtifactKind
from pakadto.releases.changes import list_changes, summarize_changes
from tests.support import compile_content, replace_text


def describe_changes(old, new):
    return [str(change) for change in list_changes(ArtifactKind.DATASET, old, new)]


def test_added_route(bundled_content):
    old = {**bundled_content, "routes": bundled_content["routes"][:1]}
    assert describe_changes(old, bundled_content) == ["added route 2 Straight Line"]


def test_removed_landmark(bundled_content):
    new = {**bundled_content, "landmarks": bundled_content["landmarks"][:1]}
    assert describe_changes(bundled_content, new) == ["removed landmark Test Market (talisay)"]


def test_changed_fare_shows_both_values(source, bundled_content):
    replace_text(source / "fares.csv", "1.80", "2.00")
    assert describe_changes(bundled_content, compile_content(source)) == [
        "changed fare rule city-traditional: perKm 1.8 -> 2.0"
    ]


def test_changed_path_shows_only_the_field_name(source, bundled_content):
    replace_text(source / "paths/straight.csv", "10.69,", "10.691,")
    assert describe_changes(bundled_content, compile_content(source)) == [
        "changed route 2 Straight Line: path"
    ]


def test_second_landmark_of_one_name_is_an_addition(bundled_content):
    mall, market = bundled_content["landmarks"]
    new = {**bundled_content, "landmarks": [mall, {**mall, "lat": 10.7}, market]}
    assert describe_changes(bundled_content, new) == ["added landmark Test Mall (city)"]


def test_summary_counts_changes(bundled_content):
    old = {**bundled_content, "routes": [], "landmarks": bundled_content["landmarks"][:1]}
    changes = list_changes(ArtifactKind.DATASET, old, bundled_content)
    assert summarize_changes(changes) == "2 routes added, 1 landmark added"
