import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useState } from 'react';

const CHECK_INTERVAL_MS = 30000;
const getToday = () => startOfDay(Date.now()).getTime();

/** Returns the start of the local day, and follows it past midnight. */
export function useToday() {
  const [today, setToday] = useState(getToday);
  useEffect(() => {
    const timer = setInterval(() => setToday(getToday()), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return today;
}
