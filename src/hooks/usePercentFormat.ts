import { useMemo } from 'react';
import { useLocale } from './useLocale';

/** Returns a formatter that rounds down, so that 100% is shown only when the plan is reached. */
export function usePercentFormat() {
  const { languageTag } = useLocale();
  return useMemo(() => {
    const percentFormat = new Intl.NumberFormat(languageTag, {
      style: 'percent',
    });
    return (percent: number) => percentFormat.format(Math.floor(percent) / 100);
  }, [languageTag]);
}
