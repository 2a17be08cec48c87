import { MAX_QUANTITY } from '../models/order';
import { createPersistedStore } from './createPersistedStore';

const NO_QUANTITIES = {};

export const useOrderStore = createPersistedStore('orders', { quantitiesByScanId: {} });

export function useQuantities(scanId) {
  return useOrderStore((state) => state.quantitiesByScanId[scanId] ?? NO_QUANTITIES);
}

export function useQuantity(scanId, itemKey) {
  return useOrderStore((state) => state.quantitiesByScanId[scanId]?.[itemKey] ?? 0);
}

export function changeQuantity(scanId, itemKey, change) {
  useOrderStore.setState(({ quantitiesByScanId }) => {
    const { [itemKey]: previousQuantity = 0, ...quantities } = quantitiesByScanId[scanId] ?? {};
    const quantity = Math.min(previousQuantity + change, MAX_QUANTITY);
    if (quantity > 0) quantities[itemKey] = quantity;
    return { quantitiesByScanId: { ...quantitiesByScanId, [scanId]: quantities } };
  });
}

export function clearOrder(scanId) {
  const { [scanId]: order, ...quantitiesByScanId } = useOrderStore.getState().quantitiesByScanId;
  if (order) useOrderStore.setState({ quantitiesByScanId });
}
