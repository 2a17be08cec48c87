import { foldForSearch } from '../utils/text';

export const DISH_FILTERS = {
  all: () => true,
  noFlags: (dish) => dish.isRecognized && dish.flags.length === 0,
  flagged: (dish) => dish.flags.length > 0,
  unknown: (dish) => !dish.isRecognized,
};

function matchesQuery(dish, query) {
  const text = foldForSearch([dish.en, dish.zh, dish.pinyin, ...dish.ingredients].join(''));
  return query.split(/\s+/).every((word) => text.includes(foldForSearch(word)));
}

/** Return one row per matching dish. `sectionTitle` is set on the first row of a section. */
export function buildMenuRows(dishes, filter, query) {
  const matches = dishes.filter((dish) => DISH_FILTERS[filter](dish) && matchesQuery(dish, query));
  return matches.map((dish, index) => {
    const isFirst = matches[index - 1]?.section !== dish.section;
    const isLast = matches[index + 1]?.section !== dish.section;
    return { dish, isFirst, isLast, sectionTitle: isFirst ? dish.section : null };
  });
}
