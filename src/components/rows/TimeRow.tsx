import type { ReactElement } from 'react';

import { Row } from '@/components/rows/Row';
import { AppText } from '@/components/text/AppText';
import { useRuntime } from '@/hooks/useRuntime';
import type { ITimeInputProps } from '@/lib/types/ITimeInputProps';

export function TimeRow({
  hint,
  ...inputProps
}: ITimeInputProps & { hint?: string }): ReactElement {
  const { TimeInput } = useRuntime().platform;
  return (
    <Row label={inputProps.label}>
      {hint && (
        <AppText variant="subtitle" color="secondary" className="shrink text-right">
          {hint}
        </AppText>
      )}
      <TimeInput {...inputProps} />
    </Row>
  );
}
