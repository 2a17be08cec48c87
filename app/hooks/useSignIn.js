import { useState } from 'react';

import { hasDataOfOtherAccount, startSession } from '../stores/accountStore';
import { useConnectivityStore } from '../stores/connectivityStore';
import { useExclusiveAction } from './useExclusiveAction';
import { useServices } from './useServices';

function classifyError(error, invalidInputError) {
  if (useConnectivityStore.getState().isOffline) return 'offline';
  if (error.status === 429) return 'tooManyAttempts';
  return error.status === 400 || error.status === 422 ? invalidInputError : 'failed';
}

/**
 * The sign-in steps. `email` is set once a code was sent, and `isMergeAsked` once the code was
 * accepted on a device that holds another account's data. `error` is a key under `signIn.errors`.
 */
export function useSignIn(onSignedIn) {
  const { api } = useServices();
  const { isRunning, runExclusive } = useExclusiveAction();
  const [email, setEmail] = useState(null);
  const [pendingSession, setPendingSession] = useState(null);
  const [error, setError] = useState(null);

  /** Resolves with whether `step` succeeded. */
  function runStep(invalidInputError, step) {
    return runExclusive(async (signal) => {
      setError(null);
      try {
        await step(signal);
        return true;
      } catch (stepError) {
        setError(classifyError(stepError, invalidInputError));
        return false;
      }
    });
  }

  async function finishSignIn(session, keepsLocalData, signal) {
    await startSession(api, session, keepsLocalData);
    if (!signal.aborted) onSignedIn();
  }

  return {
    email,
    error,
    isBusy: isRunning,
    isMergeAsked: pendingSession !== null,
    requestCode: (address) =>
      runStep('invalidEmail', async () => {
        await api.requestSignInCode(address);
        setEmail(address);
      }),
    verifyCode: (code) =>
      runStep('invalidCode', async (signal) => {
        const session = await api.verifySignInCode(email, code);
        if (hasDataOfOtherAccount(session.userId)) setPendingSession(session);
        else await finishSignIn(session, true, signal);
      }),
    answerMerge: (keepsLocalData) =>
      runStep('failed', (signal) => finishSignIn(pendingSession, keepsLocalData, signal)),
    changeEmail() {
      setEmail(null);
      setError(null);
    },
  };
}
