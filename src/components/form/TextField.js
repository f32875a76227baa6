import { FieldFrame } from './FieldFrame';
import { withInputValue } from './inputValue';
import { TextBox } from './TextBox';

/** A text input under its label. Other props go to the input. */
export const TextField = withInputValue(({ label, tag, hint, error, scrollRequest, ...inputProps }) => (
    <FieldFrame label={label} tag={tag} hint={hint} error={error} scrollRequest={scrollRequest}>
        <TextBox label={label} hasError={Boolean(error)} {...inputProps} />
    </FieldFrame>
));
