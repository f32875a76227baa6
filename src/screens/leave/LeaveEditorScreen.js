import { QueryContent } from '../../components/QueryContent';
import { useLeaveRecords } from '../../hooks/leave/useLeaveRecords';
import { LeaveForm } from './LeaveForm';

/** Route parameters: { leaveId } edits a leave, and { startDate } starts a new one on that date. */
export const LeaveEditorScreen = ({ route }) => (
    <QueryContent query={useLeaveRecords()}>
        {records => (
            <LeaveForm
                records={records}
                leaveId={route.params?.leaveId}
                startDate={route.params?.startDate}
            />
        )}
    </QueryContent>
);
