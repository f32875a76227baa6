import { AmountLine } from '../../../components/AmountLine';
import { formatSalaryChange, getChangeColor } from '../../../utils/salaryFormat';

export const ChangeLine = ({ change, ...lineProps }) => (
    <AmountLine value={formatSalaryChange(change)} valueColor={getChangeColor(change)} {...lineProps} />
);
