import { useReopenedCalculation } from '../../../hooks/calculators/useCalculatorForm';
import { OvertimeLog } from './OvertimeLog';
import { OvertimeSnapshot } from './OvertimeSnapshot';

export const OvertimeScreen = ({ route }) =>
    useReopenedCalculation() ? <OvertimeSnapshot /> : <OvertimeLog initialMonth={route.params?.month} />;
