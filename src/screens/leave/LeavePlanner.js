import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { InlineAlert } from '../../components/InlineAlert';
import { QueryContent } from '../../components/QueryContent';
import { Section } from '../../components/Section';
import { ROUTES } from '../../config/routes';
import { useLeaveBalance } from '../../hooks/leave/useLeaveBalance';
import { useLeaveRecords } from '../../hooks/leave/useLeaveRecords';
import { useIsFirstRender } from '../../hooks/useIsFirstRender';
import { LeaveBalanceCard } from './LeaveBalanceCard';
import { LeaveList } from './LeaveList';

/** The balance and the stored leaves. They follow the Profile's service start, not the calculator's inputs. */
export const LeavePlanner = memo(() => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isFirstRender = useIsFirstRender();
    const { data: balance } = useLeaveBalance();

    return (
        <QueryContent query={useLeaveRecords()}>
            {({ leaves, today }) => (
                <>
                    <Section title={!balance && t('leave.balance.title')}>
                        {balance ? (
                            <LeaveBalanceCard balance={balance} />
                        ) : (
                            <InlineAlert tone="neutral" message={t('leave.balance.needsServiceStart')} />
                        )}
                        <Button
                            variant="tinted"
                            icon="calendar-plus"
                            label={t('leave.editor.newTitle')}
                            onPress={() => navigation.navigate(ROUTES.LEAVE_EDITOR)}
                        />
                    </Section>
                    {!isFirstRender && <LeaveList leaves={leaves} today={today} />}
                </>
            )}
        </QueryContent>
    );
});
