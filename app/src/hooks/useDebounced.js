import { useEffect, useState } from 'react';

/** The value as it stood when it last stopped changing, so that typing sends one request and not one a letter. */
export const useDebounced = (value, ms = 350) => {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), ms);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return settled;
};
