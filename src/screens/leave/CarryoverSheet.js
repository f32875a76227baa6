import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { getNumberInputProps } from '../../components/form/numberKinds';
import { TextField } from '../../components/form/TextField';
import { useShowToast } from '../../context/ToastContext';
import { createIntegerRule } from '../../domain/fieldRules';
import { MAX_CARRYOVER_DAY_COUNT } from '../../domain/leave/entitlement';
import { useSaveCarryover } from '../../hooks/leave/useLeaveMutations';
import { useForm } from '../../hooks/useForm';

const RULES = { dayCount: createIntegerRule({ maximum: MAX_CARRYOVER_DAY_COUNT, emptyValue: null }) };

/** Opens on mount and edits last year's remainder. Saving an empty field restores the derived value. */
export const CarryoverSheet = ({ balance, onClosed }) => {
    const { t } = useTranslation();
    const saveCarryover = useSaveCarryover();
    const showToast = useShowToast();
    const [isVisible, setIsVisible] = useState(true);
    const { year, carryoverDayCount, carryoverSource } = balance;
    const isEntered = carryoverSource === 'entered';
    const form = useForm({
        rules: RULES,
        initialInputs: { dayCount: isEntered ? String(carryoverDayCount) : '' },
    });

    const saveDayCount = async ({ dayCount }) => {
        const { isSuccess } = await saveCarryover({ year, dayCount });
        if (isSuccess) {
            showToast({ message: t('leave.carryover.saved') });
            setIsVisible(false);
        }
    };

    return (
        <BottomSheet
            isVisible={isVisible}
            title={t('leave.carryover.title', { year: year - 1 })}
            footer={<Button label={t('actions.save')} onPress={() => form.submit(saveDayCount)} />}
            onClose={() => setIsVisible(false)}
            onClosed={onClosed}
        >
            <TextField
                {...getNumberInputProps('integer')}
                {...form.getFieldProps('dayCount')}
                label={t('leave.carryover.field', { year })}
                hint={t('leave.carryover.hint')}
                placeholder={isEntered ? undefined : String(carryoverDayCount)}
                unit={t('units.day')}
            />
        </BottomSheet>
    );
};
