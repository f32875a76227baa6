import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../components/AmountGroup';
import { AmountLine } from '../../components/AmountLine';
import { RowDivider } from '../../components/RowDivider';
import sources from '../../data/sources.json';
import { groupBy } from '../../utils/collections';
import { Citation } from './Citation';

const SourceGroup = ({ source, lines }) => {
    const { t } = useTranslation();
    const formatEvidence = line => t(`sources.evidence.${line.evidence}`);
    const hasOneEvidenceLevel = lines.every(line => line.evidence === lines[0].evidence);
    return (
        <>
            <AmountGroup>
                {lines.map(line => (
                    <AmountLine
                        key={line.key}
                        label={line.label}
                        detail={hasOneEvidenceLevel ? line.detail : formatEvidence(line)}
                        value={line.value}
                        valueColor="text"
                    />
                ))}
            </AmountGroup>
            <Citation source={source} evidenceText={hasOneEvidenceLevel && formatEvidence(lines[0])} />
        </>
    );
};

/**
 * Rows of a ListSection. `lines` are { key, label, detail, value, evidence, source }; they are grouped by source,
 * so that a citation follows only the lines that it covers.
 */
export const CitedLines = ({ lines }) =>
    [...groupBy(lines, line => line.source)].map(([sourceId, sourceLines], index) => (
        <Fragment key={index}>
            {index > 0 && <RowDivider />}
            <SourceGroup source={sources[sourceId]} lines={sourceLines} />
        </Fragment>
    ));
