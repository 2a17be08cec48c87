import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Search } from '../../components/icons';
import { OrderFooter } from '../../components/OrderFooter';
import { PillButton } from '../../components/PillButton';
import { StateMessage } from '../../components/StateMessage';
import { useOrder } from '../../hooks/useOrder';
import { buildMenuRows } from '../../models/menuList';
import { DishRow, getDishTone } from './DishRow';
import { DishSheet } from './DishSheet';
import { MenuToolbar, SearchBar } from './MenuToolbar';
import { PhotoPane } from './PhotoPane';
import { ResultNotices } from './ResultNotices';

/** It alone subscribes to the whole order, so a quantity tap does not re-render the list. */
function MenuFooter({ scanId, dishes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const order = useOrder(scanId, dishes);
  return (
    <OrderFooter
      order={order}
      actionTitle={t('menu.order', { count: order.itemCount })}
      onPress={() => navigation.navigate('OrderReview', { scanId })}
    />
  );
}

export function MenuBody({ scanId, detail, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dishes, labels } = detail.result;
  const listRef = useRef(null);
  const [filter, setFilter] = useState('all');
  // Null while the search bar is closed.
  const [query, setQuery] = useState(null);
  const [selection, setSelection] = useState(null);
  const rows = useMemo(() => buildMenuRows(dishes, filter, query ?? ''), [dishes, filter, query]);
  const tonesByNumber = useMemo(
    () => new Map(dishes.map((dish) => [dish.labelNumber, getDishTone(dish)])),
    [dishes],
  );
  const selectedLabel = labels.find((label) => label.n === selection?.number);
  const selectedDish = dishes.find((dish) => dish.labelNumber === selection?.number);

  useEffect(() => {
    if (selection?.origin !== 'photo') return;
    const index = dishes.findIndex((dish) => dish.labelNumber === selection.number);
    listRef.current.scrollToIndex({ index, animated: true });
  }, [dishes, selection]);

  const openDish = useCallback(
    (dish) => setSelection({ number: dish.labelNumber, origin: 'row' }),
    [],
  );
  const closeDish = () => setSelection({ number: selection.number, origin: null });

  function showAllDishes() {
    setFilter('all');
    setQuery(null);
  }

  function selectFromPhoto(label) {
    showAllDishes();
    setSelection({ number: label.n, origin: 'photo' });
  }

  function askStaff(params) {
    closeDish();
    navigation.navigate('LargeText', params);
  }

  return (
    <>
      {query === null ? (
        <PhotoPane
          tiles={detail.tiles}
          labels={labels}
          tonesByNumber={tonesByNumber}
          selectedLabel={selectedLabel}
          onSelect={selectFromPhoto}
          heightRatio={0.21}
          overviewScales={{ lowestScale: 1, highestScale: 1.6 }}
        />
      ) : (
        <SearchBar query={query} onChange={setQuery} />
      )}
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.dish.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <DishRow
            scanId={scanId}
            row={item}
            isSelected={item.dish === selectedDish}
            onOpen={openDish}
          />
        )}
        ListHeaderComponent={
          <MenuToolbar
            dishes={dishes}
            filter={filter}
            onFilterChange={setFilter}
            onSearch={query === null ? () => setQuery('') : null}
          >
            <ResultNotices detail={detail} actions={actions} />
          </MenuToolbar>
        }
        ListEmptyComponent={
          <StateMessage
            padding="$xl"
            icon={Search}
            title={t('menu.empty.title')}
            text={t('menu.empty.text')}
          >
            <PillButton variant="outlined" title={t('menu.empty.action')} onPress={showAllDishes} />
          </StateMessage>
        }
      />
      <MenuFooter scanId={scanId} dishes={dishes} />
      {selection?.origin === 'row' && (
        <DishSheet
          scanId={scanId}
          dish={selectedDish}
          label={selectedLabel}
          tiles={detail.tiles}
          onAsk={askStaff}
          onClose={closeDish}
        />
      )}
    </>
  );
}
