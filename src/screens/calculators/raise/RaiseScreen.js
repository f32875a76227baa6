import { LoadingState } from '../../../components/LoadingState';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { useLatestSalary } from '../../../hooks/salary/useLatestSalary';
import { RaiseCalculator } from './RaiseCalculator';

/** The newest salary only pre-fills a field, so the calculator also opens when it cannot be read. */
export const RaiseScreen = () => {
    const latestSalary = useLatestSalary();
    if (latestSalary.isPending) {
        return (
            <ScreenLayout>
                <LoadingState />
            </ScreenLayout>
        );
    }
    return <RaiseCalculator latestSalary={latestSalary.data} />;
};
