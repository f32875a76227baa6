import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** Renders children(data) once `query` has data, and its loading or error state otherwise. */
export const QueryContent = ({ query, children }) => {
    if (query.isError) {
        return <ErrorState onRetry={() => query.refetch()} />;
    }
    return query.data === undefined ? <LoadingState /> : children(query.data);
};
