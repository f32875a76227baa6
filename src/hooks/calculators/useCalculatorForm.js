import { useRoute } from '@react-navigation/native';
import { useForm } from '../useForm';

/** Returns the { id, title, inputs } with which the current calculator was reopened, or undefined. */
export const useReopenedCalculation = () => useRoute().params?.savedCalculation;

/** A useForm that starts from the reopened calculation's inputs, or from `defaultInputs`. */
export const useCalculatorForm = ({ rules, defaultInputs, validate }) => {
    const reopenedCalculation = useReopenedCalculation();
    return useForm({ rules, validate, initialInputs: { ...defaultInputs, ...reopenedCalculation?.inputs } });
};
