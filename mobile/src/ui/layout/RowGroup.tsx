import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a line between them. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
