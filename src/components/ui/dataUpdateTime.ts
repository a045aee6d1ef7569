import { createContext, useContext, useEffect } from 'react';

interface DataUpdateTime {
  /** When the server last sent the screen's content, in epoch milliseconds. Zero if unknown. */
  dataUpdatedAt: number;
  setDataUpdatedAt?: (time: number) => void;
}

export const DataUpdateTimeContext = createContext<DataUpdateTime>({
  dataUpdatedAt: 0,
});

/** Makes `dataUpdatedAt` the time in the screen's `OfflineIndicator`. */
export function useReportDataUpdateTime(dataUpdatedAt: number): void {
  const { setDataUpdatedAt } = useContext(DataUpdateTimeContext);

  useEffect(() => {
    setDataUpdatedAt?.(dataUpdatedAt);
    return () => setDataUpdatedAt?.(0);
  }, [dataUpdatedAt, setDataUpdatedAt]);
}
