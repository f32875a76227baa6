import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { SelectField } from '../../../components/form/SelectField';
import { Icon } from '../../../components/Icon';
import { getTypeDefaults } from '../../../domain/shifts/shiftTypes';
import { TimeRangeFields } from '../editor/TimeRangeFields';
import { buildTypeOptions } from './cycleLabels';

const REST_DAY_VALUE = 'rest';

/** Edits or removes the day at dayIndex of `cycle`, and passes each changed cycle to onChange. */
export const CycleDaySheet = ({ isVisible, cycle, dayIndex, types, onChange, onClose }) => {
    const { t } = useTranslation();
    const [isRemoving, setIsRemoving] = useState(false);
    const day = cycle[dayIndex];
    const restDayOption = {
        value: REST_DAY_VALUE,
        label: t('patterns.restDay'),
        leading: <Icon name="coffee-outline" size={12} />,
    };

    const setDay = nextDay => onChange(cycle.map((other, index) => (index === dayIndex ? nextDay : other)));

    const setType = typeId => {
        const type = types.find(({ id }) => id === typeId);
        if (typeId !== day?.typeId) {
            setDay(type ? getTypeDefaults(type) : null);
        }
    };

    const requestRemoval = () => {
        setIsRemoving(true);
        onClose();
    };

    // The day is removed after the sheet has closed, so the closing sheet does not show the following day.
    const handleClosed = () => {
        if (isRemoving) {
            setIsRemoving(false);
            onChange(cycle.filter((_, index) => index !== dayIndex));
        }
    };

    const footer = (
        <ButtonRow>
            <Button variant="dangerOutline" label={t('patterns.custom.removeDay')} onPress={requestRemoval} />
            <Button label={t('actions.done')} onPress={onClose} />
        </ButtonRow>
    );

    return (
        <BottomSheet
            isVisible={isVisible}
            title={t('patterns.cycleDay', { dayNumber: dayIndex + 1 })}
            footer={footer}
            onClose={onClose}
            onClosed={handleClosed}
        >
            <SelectField
                label={t('patterns.custom.type')}
                options={[...buildTypeOptions(types), restDayOption]}
                value={day?.typeId ?? REST_DAY_VALUE}
                onChange={setType}
            />
            {day && (
                <TimeRangeFields
                    startProps={{ value: day.start, onChange: start => setDay({ ...day, start }) }}
                    endProps={{ value: day.end, onChange: end => setDay({ ...day, end }) }}
                />
            )}
        </BottomSheet>
    );
};
