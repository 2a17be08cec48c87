import { useState } from 'react';

import { storeEntitlement } from '../stores/entitlementStore';
import { useExclusiveAction } from './useExclusiveAction';
import { useServices } from './useServices';

const ERROR_OUTCOMES = ['cancelled', 'pending', 'unavailable'];

/**
 * Buy or restore Pro. `outcome` is null, 'active', 'nothingToRestore', 'cancelled', 'pending',
 * 'unavailable' or 'failed'; `operation` names the running one.
 */
export function usePurchase() {
  const { billing } = useServices();
  const { runExclusive } = useExclusiveAction();
  const [state, setState] = useState({ operation: null, outcome: null });

  async function requestOutcome(operation) {
    try {
      const entitlement = await billing[operation]();
      if (!entitlement.isPro) return operation === 'restore' ? 'nothingToRestore' : 'failed';
      storeEntitlement(entitlement);
      return 'active';
    } catch (error) {
      return ERROR_OUTCOMES.includes(error.code) ? error.code : 'failed';
    }
  }

  function runOperation(operation) {
    return runExclusive(async () => {
      setState({ operation, outcome: null });
      const outcome = await requestOutcome(operation);
      setState({ operation: null, outcome });
      return outcome;
    });
  }

  return { ...state, buyPro: () => runOperation('buy'), restorePro: () => runOperation('restore') };
}
