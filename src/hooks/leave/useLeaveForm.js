import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { createDateRule } from '../../domain/fieldRules';
import { calculateLeaveBalance, previewLeaveCharges } from '../../domain/leave/balance';
import { describeLeaveRange, validateLeaveRange } from '../../domain/leave/leaveRange';
import { addPlanningYear } from '../../domain/leave/ledger';
import { getYear } from '../../utils/dates';
import { useForm } from '../useForm';

const RULES = {
    startDate: createDateRule({ isRequired: true }),
    endDate: createDateRule({ isRequired: true }),
};

const buildPlan = (leave, records) => ({
    leave,
    ...describeLeaveRange(leave),
    ...(records.serviceStartDate
        ? previewLeaveCharges(leave, records)
        : { yearCharges: [], excessDayCount: 0 }),
});

/**
 * A form over the leave with `leaveId`, or over a new one from `startDate`. `plan` describes the chosen range and
 * its charges, and is null while the range is incomplete or invalid. `balance` includes the planned leave, and is
 * null without a service start or for a leave of another year.
 */
export const useLeaveForm = (records, { leaveId, startDate = null }) => {
    const { createId } = useServices();
    // Held in state, because saving or deleting changes `records` while the screen is still closing.
    const [storedLeave] = useState(() => records.leaves.find(leave => leave.id === leaveId));
    const [id] = useState(() => storedLeave?.id ?? createId());
    const otherLeaves = records.leaves.filter(leave => leave.id !== id);

    const form = useForm({
        rules: RULES,
        initialInputs: {
            startDate: storedLeave?.startDate ?? startDate,
            endDate: storedLeave?.endDate ?? null,
        },
        validate: range =>
            validateLeaveRange(range, {
                otherLeaves,
                serviceStartDate: records.serviceStartDate,
            }),
    });

    const editedLeave = form.values && addPlanningYear({ ...storedLeave, id, ...form.values }, records.today);
    const plan = editedLeave && buildPlan(editedLeave, records);
    const leaves = plan ? [...otherLeaves, plan.leave] : records.leaves;
    const isInCurrentYear = !plan || getYear(plan.leave.startDate) === getYear(records.today);
    const balance =
        records.serviceStartDate && isInCurrentYear ? calculateLeaveBalance({ ...records, leaves }) : null;

    return { form, storedLeave, plan, balance };
};
