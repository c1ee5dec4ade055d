import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

interface RequestHandlers<Input, Result> {
  sendRequest: (input: Input, signal: AbortSignal) => Promise<Result>;
  onSuccess: (result: Result, input: Input) => void;
  onError: (error: Error, input: Input) => void;
}

export interface CancellableRequest<Input> {
  isPending: boolean;
  /** Does nothing while a request is pending, since a tap or a scan can repeat. */
  start: (input: Input) => void;
  cancel: () => void;
}

/** Neither `onSuccess` nor `onError` is called after `cancel` or unmount. */
export function useCancellableRequest<Input, Result>({
  sendRequest,
  onSuccess,
  onError,
}: RequestHandlers<Input, Result>): CancellableRequest<Input> {
  const controllerRef = useRef<AbortController | null>(null);
  const { mutate, reset, isPending } = useMutation({
    mutationFn: ({ input, signal }: { input: Input; signal: AbortSignal }) =>
      sendRequest(input, signal),
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    isPending,
    start(input) {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      mutate(
        { input, signal: controllerRef.current.signal },
        {
          onSuccess: (result) => onSuccess(result, input),
          onError: (error) => onError(error, input),
          onSettled: () => (controllerRef.current = null),
        },
      );
    },
    cancel() {
      reset();
      controllerRef.current?.abort();
      controllerRef.current = null;
    },
  };
}
