import { listSalaryMonthsWithItems } from '../../database/salaryRepository';
import { buildSalaryCsv } from '../../documents/salaryCsv';
import { toDateString } from '../../utils/dates';
import { useShare } from '../useShare';

/** Returns a function that exports every month, oldest first, through the share sheet. */
export const useShareSalaryCsv = () =>
    useShare(async ({ database, clock, fileSystem, shareService }) => {
        const salaryMonths = await listSalaryMonthsWithItems(database);
        const fileName = `katsayi-maas-${toDateString(clock.now())}.csv`;
        const filePath = await fileSystem.writeExportFile(fileName, buildSalaryCsv(salaryMonths.reverse()));
        return shareService.shareFile({ filePath, mimeType: 'text/csv' });
    });
