import { AmountGroup } from '../../components/AmountGroup';
import { AmountLine } from '../../components/AmountLine';
import { SENIORITY_YEAR_COUNT } from '../../domain/leave/entitlement';
import { translate } from '../../locales/i18n';
import { formatDate } from '../../utils/dateFormat';
import { formatDayCount } from './formatDayCount';

export const describeEntitlementStart = ({ firstAnniversaryDate }) =>
    firstAnniversaryDate
        ? translate('leave.entitlement.fromDate', { date: formatDate(firstAnniversaryDate) })
        : translate('leave.entitlement.fromFirstAnniversary');

const describeSeniority = ({ isSenior, seniorityDate, completedYears }) => {
    if (seniorityDate) {
        return translate(isSenior ? 'leave.entitlement.roseOn' : 'leave.entitlement.risesOn', {
            date: formatDate(seniorityDate),
        });
    }
    return isSenior
        ? null
        : translate('leave.entitlement.risesAfter', { count: SENIORITY_YEAR_COUNT - completedYears });
};

/** The lines of the entitlement, as one row of a ListSection. */
export const EntitlementBreakdown = ({ entitlement }) => {
    const { isFirstYear, completedYears, baseDayCount, disabilityDayCount, totalDayCount } = entitlement;
    const hasDisability = disabilityDayCount > 0;

    return (
        <AmountGroup>
            <AmountLine
                emphasis={hasDisability ? 'normal' : 'strong'}
                label={
                    isFirstYear
                        ? describeEntitlementStart(entitlement)
                        : translate('leave.entitlement.completedYears', { count: completedYears })
                }
                detail={describeSeniority(entitlement)}
                value={formatDayCount(baseDayCount)}
            />
            {hasDisability && (
                <AmountLine
                    label={translate('leave.entitlement.disability')}
                    detail={translate('leave.entitlement.disabilityCaveat')}
                    value={`+${formatDayCount(disabilityDayCount)}`}
                />
            )}
            {hasDisability && (
                <AmountLine
                    emphasis="strong"
                    label={translate('leave.entitlement.total')}
                    value={formatDayCount(totalDayCount)}
                />
            )}
        </AmountGroup>
    );
};
