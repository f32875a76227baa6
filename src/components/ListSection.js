import { Children, Fragment } from 'react';
import { Card } from './Card';
import { RowDivider } from './RowDivider';
import { Section } from './Section';

/** A Section whose children are rows in one container, with a divider between each two. */
export const ListSection = ({ children, ...sectionProps }) => (
    <Section {...sectionProps}>
        <Card>
            {Children.toArray(children).map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <RowDivider />}
                    {row}
                </Fragment>
            ))}
        </Card>
    </Section>
);
