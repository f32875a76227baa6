import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { SelectField } from '../../../components/form/SelectField';
import { Section } from '../../../components/Section';
import { listDistinctShifts } from '../../../domain/patterns/cycles';
import { formatTimeRange } from '../shiftText';
import { buildTypeOptions } from './cycleLabels';

export const PresetTypesSection = ({ form, types }) => {
    const { t } = useTranslation();
    const options = buildTypeOptions(types);
    return (
        <Section title={t('patterns.types')} note={t('patterns.typesNote')}>
            <Card isPadded>
                {listDistinctShifts(form.pattern.cycle).map((shift, shiftIndex) => (
                    <SelectField
                        key={shift.start}
                        label={t('patterns.presetShift', { times: formatTimeRange(shift) })}
                        options={options}
                        value={shift.typeId}
                        onChange={typeId => form.setPresetType(shiftIndex, typeId)}
                    />
                ))}
            </Card>
        </Section>
    );
};
