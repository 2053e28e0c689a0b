import { createContext, useContext } from 'react';
import type { Formatters } from '../i18n/formatters';

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) {
    throw new Error('useFormatters needs an AppearanceProvider above it');
  }
  return formatters;
}
