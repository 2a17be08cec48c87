"""Recovery of a site's name from calligraphy that OCR has misread."""

import re
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from mingbai.lexicon.landmarks import Site, load_gazetteer

# At a higher OCR confidence, a near miss of a short name is a different name.
MAX_MISREAD_CONFIDENCE = 0.9
MIN_MISREAD_LENGTH = 3
# Characters of a name other than its city and its generic ending. With fewer, one changed
# character often gives another real place: 北海公园 and 北山公园, 大慈恩寺 and 大报恩寺.
MIN_DISTINCTIVE_LENGTH = 4
# A slogan or a formal title stays unique if it is cropped or has several errors.
MIN_LONG_NAME_LENGTH = 9
MAX_LONG_NAME_DISTANCE = 2

_GENERIC_ENDING_PATTERN = re.compile(
    r"((国家)?(森林|遗址)?公园|博物[馆院]|纪念[馆碑]|旅游区|古[城镇街]|石窟|长城|瀑布|大[佛厦街院桥]"
    r"|书院|广场|故里|陵园|[禅古]?寺|[庙塔宫殿门山湖楼阁园])$"
)
# A different number names another place, such as the second bridge or the fifth congress.
_NUMERALS = frozenset("二三四五六七八九十")
# Each group is a character of a name, then what its brush or traditional form resembles.
_LOOKALIKE_GROUPS = """
    寺等专守 楼栖搂禄缕 阁阎闾闻阅 宫官富 门斗问们闩 园圆国图围 庙朝 塔搭增 殿毁段殷 祠词 院完皖
    鹤鹊鸽鹄 祈析折沂 颐熙顺颗 雍壅雅 乾干斡韩 岳兵狱 阳扬场汤 滕腾藤胜 隐稳 太大犬 和私知
    清请情 林材 少沙 博搏傅 故敌 马焉鸟 寒塞寨 侯候 陵凌 武式 神种 坤绅 宁宇 拙抽 政攻 豫预
    雁鹰 皇星 穹弯 圜园圆 黄寅 堂尝 关开 麓丽 趵钓豹 嘉喜 峪裕 窟屈 俑涌桶 禅弹 恭荣 甫浦
"""


def find_site_by_misread_name(key: str, confidence: float) -> Site | None:
    """Return the only site whose name may have been read as `key`, a result of `normalize_name`."""
    if len(key) < MIN_MISREAD_LENGTH:
        return None
    sites_by_name = load_gazetteer().sites_by_name
    similar_names = process.extract_iter(
        key, _list_chinese_names(), scorer=Levenshtein.distance, score_cutoff=MAX_LONG_NAME_DISTANCE
    )
    sites = [
        sites_by_name[name]
        for name, distance, _ in similar_names
        if _is_misreading(key, name, distance, confidence)
    ]
    return sites[0] if len({site.en for site in sites}) == 1 else None


def _is_misreading(key: str, name: str, distance: float, confidence: float) -> bool:
    if _NUMERALS & (set(key) - set(name)):
        return False
    if _get_stem_length(name) >= MIN_LONG_NAME_LENGTH:
        return True
    if distance != 1 or confidence >= MAX_MISREAD_CONFIDENCE:
        return False
    has_inner_error = (key[0], key[-1]) == (name[0], name[-1]) and len(key) <= len(name)
    is_distinctive = min(_get_stem_length(name), len(key)) >= MIN_DISTINCTIVE_LENGTH
    return (has_inner_error and is_distinctive) or _has_only_lookalikes(key, name)


def _has_only_lookalikes(key: str, name: str) -> bool:
    """Return whether each character of `key` is that of `name` or resembles it."""
    lookalikes = _index_lookalikes()
    return len(key) == len(name) and all(
        actual in lookalikes.get(expected, expected)
        for actual, expected in zip(key, name, strict=True)
    )


@cache
def _index_lookalikes() -> dict[str, str]:
    return {group[0]: group for group in _LOOKALIKE_GROUPS.split()}


@cache
def _get_stem_length(name: str) -> int:
    """Return the length of `name` without its site's city and its generic ending."""
    city = load_gazetteer().sites_by_name[name].city
    return len(_GENERIC_ENDING_PATTERN.sub("", name.removeprefix(city.zh)))


@cache
def _list_chinese_names() -> list[str]:
    return [name for name in load_gazetteer().sites_by_name if not name.isascii()]
