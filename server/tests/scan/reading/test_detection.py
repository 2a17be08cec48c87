from mingbai.inference.ocr.region import Region
from mingbai.scan.reading.detection import MAX_CELL_COUNT, limit_regions


def test_dense_image_keeps_its_largest_text_within_the_limit():
    heading = Region(0, 0, 400, 80)
    regions = limit_regions([Region(0, 0, 1000, 10)] * 500 + [heading])
    assert regions[0] == heading
    assert 0.9 * MAX_CELL_COUNT < sum(region.cell_count for region in regions) <= MAX_CELL_COUNT
