import { useQuery } from '@tanstack/react-query';
import { QUERY_SCOPES } from '../config/queryClient';
import { useServices } from '../context/ServicesContext';

/** Converts `html` to a PDF file. Nothing is cached, because another document may reuse the file name. */
export const usePdfFile = ({ html, fileName }) => {
    const { pdfGenerator } = useServices();
    return useQuery({
        queryKey: [QUERY_SCOPES.PDF, fileName, html],
        queryFn: () => pdfGenerator.createPdf({ html, fileName }),
        gcTime: 0,
    });
};
