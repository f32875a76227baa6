import { AmountGroup } from '../../components/AmountGroup';
import { FieldFrame } from '../../components/form/FieldFrame';
import { NumberRow } from '../../components/form/NumberRow';
import { ALLOWANCE_GRADE_OPTIONS } from '../../components/form/profileOptions';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { SelectField } from '../../components/form/SelectField';
import { InlineAlert } from '../../components/InlineAlert';
import { ListSection } from '../../components/ListSection';
import { useSettings } from '../../context/SettingsContext';
import { useToday } from '../../context/TodayContext';
import {
    TRAVEL_RULES,
    buildTravelInputs,
    toTravelInput,
    validateTravel,
} from '../../domain/calculators/travelForm';
import { getCoefficientSet } from '../../domain/coefficients';
import {
    PART_DAY_THIRDS,
    TRAVEL_VALUE_GROUPS,
    calculateTravelAllowance,
    getDailyAllowanceKurus,
    listLodgingCaps,
} from '../../domain/pay/travelAllowance';
import { getPayProfile } from '../../domain/profile';
import { useCalculatorForm } from '../../hooks/calculators/useCalculatorForm';
import { useCollapsedFields } from '../../hooks/calculators/useCollapsedFields';
import { translate } from '../../locales/i18n';
import { getMonth } from '../../utils/dates';
import { formatMoney } from '../../utils/numberFormat';
import { ActionRow } from './ActionRow';
import { MonthSection } from './MonthSection';
import { PayCalculatorLayout } from './PayCalculatorLayout';

const PART_DAY_OPTIONS = PART_DAY_THIRDS.map(value => ({
    value,
    label: translate(`calculators.travel.partDayOptions.${value}`),
}));

const formatDailyAllowance = (allowanceGrade, coefficientSet) =>
    translate('calculators.travel.dailyAllowance', {
        amount: formatMoney(getDailyAllowanceKurus(allowanceGrade, coefficientSet)),
    });

const formatLodgingCaps = (allowanceGrade, coefficientSet) => {
    const caps = listLodgingCaps(allowanceGrade, coefficientSet).map(({ capKurus, ...nights }) =>
        translate('calculators.travel.lodgingCap', { ...nights, cap: formatMoney(capKurus) }),
    );
    return translate('calculators.travel.lodgingCaps', { caps: caps.join('; ') });
};

export const TravelScreen = () => {
    const form = useCalculatorForm({
        rules: TRAVEL_RULES,
        validate: validateTravel,
        defaultInputs: buildTravelInputs(getPayProfile(useSettings()), getMonth(useToday())),
    });
    const { isExpanded, expand } = useCollapsedFields(form, ['partDayThirds']);
    const { month, allowanceGrade } = form.inputs;
    const coefficientSet = getCoefficientSet(month);
    const pay =
        coefficientSet && form.values && calculateTravelAllowance(toTravelInput(form.values), coefficientSet);

    const getRowProps = field => ({
        ...form.getFieldProps(field),
        label: translate(`calculators.travel.${field}`),
    });

    return (
        <PayCalculatorLayout type="travel" form={form} pay={pay} valueGroups={TRAVEL_VALUE_GROUPS}>
            <SelectField
                {...form.getFieldProps('allowanceGrade')}
                label={translate('profileFields.allowanceGrade')}
                options={ALLOWANCE_GRADE_OPTIONS}
            />
            <MonthSection form={form} title={translate('calculators.travel.dutyTitle')}>
                <NumberRow
                    {...getRowProps('dayCount')}
                    kind="integer"
                    unit={translate('units.day')}
                    hint={coefficientSet && formatDailyAllowance(allowanceGrade, coefficientSet)}
                />
                <NumberRow
                    {...getRowProps('transportCost')}
                    kind="money"
                    hint={translate('calculators.travel.transportHint')}
                />
                {isExpanded ? (
                    <AmountGroup>
                        <FieldFrame
                            label={translate('calculators.travel.partDayThirds')}
                            hint={translate('calculators.travel.partDayHint')}
                        >
                            <SegmentedControl {...getRowProps('partDayThirds')} options={PART_DAY_OPTIONS} />
                        </FieldFrame>
                    </AmountGroup>
                ) : (
                    <ActionRow label={translate('calculators.travel.more')} onPress={expand} />
                )}
            </MonthSection>
            <ListSection
                title={translate('calculators.travel.lodgingTitle')}
                note={coefficientSet && formatLodgingCaps(allowanceGrade, coefficientSet)}
            >
                <NumberRow {...getRowProps('nightCount')} kind="integer" unit={translate('units.night')} />
                <NumberRow {...getRowProps('nightlyCost')} kind="money" />
            </ListSection>
            {pay?.personalLodgingKurus > 0 && (
                <InlineAlert
                    message={translate('calculators.travel.personalCost', {
                        amount: formatMoney(pay.personalLodgingKurus),
                    })}
                />
            )}
        </PayCalculatorLayout>
    );
};
