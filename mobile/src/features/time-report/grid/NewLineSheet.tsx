import { type GridLine, lineKey, PLAIN_LINE } from '@hourwell/domain/time-report';
import { useState } from 'react';
import { useTexts } from '../../../i18n/useTexts';
import { Button, Form, Sheet } from '../../../ui';
import { CostingFields } from '../row/CostingFields';
import { timeReportTexts } from '../timeReportTexts';

export function NewLineSheet({ onAdd, onClose }: { onAdd(line: GridLine): void; onClose(): void }) {
  const t = useTexts(timeReportTexts);
  const [line, setLine] = useState(PLAIN_LINE);
  function add() {
    onAdd(line);
    onClose();
  }
  return (
    <Sheet
      title={t('grid.newColumn')}
      onClose={onClose}
      footer={
        <Button label={t('grid.addColumn')} disabled={lineKey(line) === lineKey(PLAIN_LINE)} onPress={add} />
      }
    >
      <Form>
        <CostingFields value={line} onChange={setLine} />
      </Form>
    </Sheet>
  );
}
