import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Return the store's offer: undefined while loading, null if the store is unavailable. */
export function useOffer() {
  const { billing } = useServices();
  const [offer, setOffer] = useState(undefined);

  useEffect(() => {
    if (offer === undefined) billing.getOffer().then(setOffer, () => setOffer(null));
  }, [billing, offer]);

  return { offer, reloadOffer: () => setOffer(undefined) };
}
