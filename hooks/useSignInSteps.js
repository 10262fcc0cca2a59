import { returnCodeIn } from '@hereabouts/domain/schemas/signOn';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { finishSignOn, startSignIn, verifyCode } from '../api/signInApi';
import { useDevice } from '../context/DeviceContext';
import { useSignIn } from '../context/SignInContext';

export function useStartSignIn() {
  const { signOn } = useDevice();
  return useMutation({
    mutationFn: (request) => startSignIn({ ...request, returnTo: signOn.returnAddress() }),
  });
}

export const useVerifyCode = () =>
  useMutation({ mutationFn: verifyCode, onSuccess: useSignIn().signIn });

export const useFinishSignOn = () =>
  useMutation({ mutationFn: finishSignOn, onSuccess: useSignIn().signIn });

/** What finishes an attempt, once the provider has sent the person back to `address`. */
export const proofOf = ({ verifier }, address) => ({ code: returnCodeIn(address), verifier });

/**
 * A mutation that takes an attempt to the provider in the browser. `finish` gets its proof when
 * the person is back, which on the web is after this page has loaded again.
 */
export function useBrowserSignOn(purpose, finish) {
  const { signOn } = useDevice();
  useEffect(() => {
    const proof = signOn.takeReturn?.(purpose);
    if (proof) finish(proof);
  }, [signOn, purpose, finish]);
  return useMutation({
    mutationFn: (attempt) => signOn.openBrowser(attempt, purpose),
    onSuccess: (address, attempt) => address && finish(proofOf(attempt, address)),
  });
}
