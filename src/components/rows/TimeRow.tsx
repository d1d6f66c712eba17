import type { ReactElement } from 'react';

import { Row } from '@/components/rows/Row';
import { useRuntime } from '@/hooks/useRuntime';
import type { ITimeInputProps } from '@/lib/types/ITimeInputProps';

export function TimeRow(inputProps: ITimeInputProps): ReactElement {
  const { TimeInput } = useRuntime().platform;
  return (
    <Row label={inputProps.label}>
      <TimeInput {...inputProps} />
    </Row>
  );
}
