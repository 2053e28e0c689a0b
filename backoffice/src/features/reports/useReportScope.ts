import { useUrlFilters } from '../../hooks/useUrlFilters';
import { isPeriodOrdered, parsePeriod } from './periods';

/** The project and the period in the URL. */
export function useReportScope() {
  const { filters, setFilters, paging } = useUrlFilters([
    'projectId',
    'templateId',
    'from',
    'to',
  ]);
  const period = parsePeriod(filters);
  return {
    filters,
    setFilters,
    paging,
    period,
    isValid: isPeriodOrdered(period),
  };
}
