import { useCallback, useState } from 'react';

/**
 * Returns { isExpanded, expand } for the rare `fields` of `form`. They show once the user asks for them or any of
 * them has an input, and then stay, so that emptying a field does not remove it while it has the focus.
 */
export const useCollapsedFields = (form, fields) => {
    const hasInput = fields.some(field => form.inputs[field]);
    const [isExpanded, setIsExpanded] = useState(hasInput);
    if (hasInput && !isExpanded) {
        setIsExpanded(true);
    }
    const expand = useCallback(() => setIsExpanded(true), []);
    return { isExpanded, expand };
};
