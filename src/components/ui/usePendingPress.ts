import { useRef, useState } from 'react';

/** Wraps `onPress` so that presses are ignored until the promise that it returned settles. */
export function usePendingPress(onPress: () => unknown) {
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before the state update is rendered.
  const isPendingRef = useRef(false);

  function handlePress() {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      setIsPending(true);
      result.finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
    }
  }

  return { isPending, handlePress };
}
