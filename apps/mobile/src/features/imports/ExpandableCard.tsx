import { useState, type ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

const COLLAPSED_ROW_COUNT = 4;

/** A Card that shows its first rows, and the rest on request. */
export function ExpandableCard({
  expandLabel,
  children,
}: {
  expandLabel: string;
  children: ReactElement[];
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  // The button takes the room of one row, so it never hides just one.
  if (children.length <= COLLAPSED_ROW_COUNT + 1) return <Card>{children}</Card>;
  return (
    <Card>
      {isExpanded ? children : children.slice(0, COLLAPSED_ROW_COUNT)}
      <ListRow
        title={isExpanded ? 'Show fewer' : expandLabel}
        titleColor="primary"
        trailing={null}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Card>
  );
}
