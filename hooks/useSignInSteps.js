import { useMutation } from '@tanstack/react-query';
import { startSignIn, verifyCode } from '../api/signInApi';
import { useSignIn } from '../context/SignInContext';

export const useStartSignIn = () => useMutation({ mutationFn: startSignIn });

export const useVerifyCode = () =>
  useMutation({ mutationFn: verifyCode, onSuccess: useSignIn().signIn });
