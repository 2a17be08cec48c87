import { useMemo } from 'react';

import { buildOrder } from '../models/order';
import { useQuantities } from '../stores/orderStore';

export function useOrder(scanId, dishes) {
  const quantities = useQuantities(scanId);
  return useMemo(() => buildOrder(dishes ?? [], quantities), [dishes, quantities]);
}
