import shapely

from pakadto.map_pack.plazas import list_crossings

SQUARE = shapely.box(0, 0, 100, 100)


def list_ends(crossings):
    return {tuple(line.coords) for line in crossings}


def test_entrances_are_joined_by_a_straight_line():
    assert list_ends(list_crossings(SQUARE, {(0, 0), (100, 100)})) == {((0, 0), (100, 100))}


def test_crossing_bends_at_an_inward_corner():
    plaza = SQUARE.difference(shapely.box(20, 20, 100, 100))
    crossings = list_crossings(plaza, {(0, 100), (100, 0)})
    assert list_ends(crossings) == {((0, 100), (20, 20)), ((20, 20), (100, 0))}


def test_crossings_avoid_a_fountain():
    fountain = shapely.box(40, 40, 60, 60)
    crossings = shapely.union_all(list_crossings(SQUARE.difference(fountain), {(0, 50), (100, 50)}))
    assert crossings.touches(fountain)


def test_crossing_that_saves_little_is_left_out():
    assert len(list_crossings(SQUARE, {(0, 50), (50, 52), (100, 50)})) == 2
