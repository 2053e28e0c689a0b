import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/client';
import { useNotify } from '../../../hooks/useNotify';

type Outcome = 'released' | 'changed' | 'duplicated' | 'deleted';

/** Announces a bulk action's outcome, such as "3 released, 1 skipped", with the reasons. */
export function useBulkReport(outcome: Outcome) {
  const { t } = useTranslation();
  const { notifySuccess, notifyWarning } = useNotify();

  return function reportResult({
    changedCount,
    skippedCount,
    skips,
  }: Schemas['ActivityBulkResult']) {
    const summary = t(`activities.report.${outcome}`, { count: changedCount });
    if (skippedCount === 0) {
      notifySuccess(summary);
      return;
    }
    notifyWarning(
      t('activities.report.withSkipped', { summary, count: skippedCount }),
      skips.map(({ reason, count }) => (
        <div key={reason}>
          {t(`activities.skipReasons.${reason}`, { skippedCount: count })}
        </div>
      )),
    );
  };
}
