import { useTakeReportMutation } from '../../api/reviewReports';
import type { Schemas } from '../../api/types';
import { showErrorToast } from '../Toast';

/** A refusal is a toast, because it usually removes the card or button that was pressed. */
export function useTakeReport(reportId: string) {
  const { mutateAsync, isPending } = useTakeReportMutation(reportId);

  /** Resolves to whether the report is now hers. */
  async function takeReport(input: Schemas['TakeInput'] = {}): Promise<boolean> {
    try {
      await mutateAsync(input);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  return { takeReport, isPending };
}
