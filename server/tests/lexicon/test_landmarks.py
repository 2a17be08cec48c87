import pytest

from mingbai.lexicon.landmarks import METERS_PER_DEGREE, load_gazetteer, normalize_name

GAZETTEER = load_gazetteer()
SITES = GAZETTEER.sites


def find_title_at(latitude, longitude):
    site = GAZETTEER.find_site_at(latitude, longitude)
    return site and site.en


def test_gazetteer_has_at_least_150_distinct_sites():
    assert len({site.en for site in SITES}) == len({site.zh for site in SITES}) == len(SITES) >= 150


def test_every_site_has_a_short_history_and_complete_tips():
    for site in SITES:
        assert 80 <= len(site.history) <= 300, site.en
        assert all(text.endswith((".", '."')) for text in (site.history, *site.etiquette)), site.en


def test_no_identifying_name_belongs_to_two_sites():
    for site in SITES:
        for name in site.list_identifying_names():
            key = normalize_name(name)
            assert GAZETTEER.sites_by_name[key] is site, name
            assert key not in GAZETTEER.sites_by_shared_name, name


def test_every_enclosing_site_exists():
    assert {site.part_of for site in SITES} - {None} <= {site.en for site in SITES}


def test_every_area_is_in_china_and_near_the_other_areas_of_its_site():
    for site in SITES:
        for area in site.areas:
            assert 18 < area.latitude < 54 and 73 < area.longitude < 135, site.en
            assert site.areas[0].compute_distance(area.latitude, area.longitude) < 20_000, site.en


def test_center_of_every_area_finds_its_site_after_rounding_by_the_app():
    for site in SITES:
        for area in site.areas:
            assert find_title_at(round(area.latitude, 3), round(area.longitude, 3)) == site.en


@pytest.mark.parametrize(
    ("latitude", "longitude", "expected_title"),
    [
        (39.917, 116.390, "Forbidden City"),
        (39.882, 116.407, "Temple of Heaven"),
        (34.220, 108.960, "Giant Wild Goose Pagoda"),
        (31.238, 121.487, "The Bund"),
    ],
)
def test_position_inside_a_site_finds_it(latitude, longitude, expected_title):
    assert find_title_at(latitude, longitude) == expected_title


@pytest.mark.parametrize(
    ("latitude", "longitude"),
    [(39.917, 116.397), (39.946, 116.414), (31.225, 121.443), (31.238, 121.483)],
    ids=["forbidden_city", "lama_temple", "jingan_temple", "bund"],
)
def test_position_a_street_away_from_a_site_finds_nothing(latitude, longitude):
    assert find_title_at(latitude, longitude) is None


def test_smallest_area_wins_where_two_overlap():
    pagoda = GAZETTEER.sites_by_name["雷峰塔"].areas[0]
    latitude = pagoda.latitude + 110 / METERS_PER_DEGREE

    assert GAZETTEER.sites_by_name["杭州西湖"].is_within(0, latitude, pagoda.longitude)
    assert find_title_at(latitude, pagoda.longitude) == "Leifeng Pagoda"
