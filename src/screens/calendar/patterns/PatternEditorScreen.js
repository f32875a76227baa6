import { QueryContent } from '../../../components/QueryContent';
import { useShiftTypes } from '../../../hooks/calendar/useShiftTypes';
import { useLastCustomCycle } from '../../../hooks/patterns/usePatternQueries';
import { PatternForm } from './PatternForm';

export const PatternEditorScreen = () => {
    const typesQuery = useShiftTypes();
    const lastCustomCycleQuery = useLastCustomCycle();
    return (
        <QueryContent query={typesQuery}>
            {types => (
                <QueryContent query={lastCustomCycleQuery}>
                    {lastCustomCycle => <PatternForm types={types} lastCustomCycle={lastCustomCycle} />}
                </QueryContent>
            )}
        </QueryContent>
    );
};
