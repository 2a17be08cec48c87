import {
  addUsage,
  getRemainingCount,
  resetDailyUsage,
  UNUSED_ALLOWANCE,
} from '../models/allowance';
import { createPersistedStore } from './createPersistedStore';
import { isProNow } from './entitlementStore';

export const useAllowanceStore = createPersistedStore('allowance', UNUSED_ALLOWANCE);

export function refreshAllowanceDay() {
  useAllowanceStore.setState((allowance) => resetDailyUsage(allowance, Date.now()));
}

/** @param {import('../models/allowance').UsageKind} kind */
export function hasAllowance(kind) {
  refreshAllowanceDay();
  return isProNow() || getRemainingCount(useAllowanceStore.getState(), kind) > 0;
}

/** Count one successful cloud call. Pro calls leave the free allowance untouched. */
export function recordUsage(kind) {
  if (isProNow()) return;
  useAllowanceStore.setState((allowance) => addUsage(resetDailyUsage(allowance, Date.now()), kind));
}
