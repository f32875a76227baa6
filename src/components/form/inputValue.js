// A field's text reaches its native input through context. A keystroke therefore renders neither the field's frame
// nor Paper's TextInput, which starts an animation on every change of its value.
import { createContext, memo, useContext } from 'react';
import { TextInput } from 'react-native';

const InputValueContext = createContext('');

/** The native input, showing the `value` of the enclosing withInputValue component. */
export const ValueInput = inputProps => <TextInput {...inputProps} value={useContext(InputValueContext)} />;

/** Memoizes a Field that contains one ValueInput, and gives it a `value` prop. */
export const withInputValue = Field => {
    const MemoizedField = memo(Field);
    return memo(({ value, ...fieldProps }) => (
        <InputValueContext value={value}>
            <MemoizedField {...fieldProps} />
        </InputValueContext>
    ));
};
