import type { ReactElement } from 'react';

import { Row } from '@/components/rows/Row';
import { AppText } from '@/components/text/AppText';
import { useRuntime } from '@/hooks/useRuntime';
import type { ITimeInputProps } from '@/lib/types/ITimeInputProps';

export function TimeRow({
  hint,
  detail,
  ...inputProps
}: ITimeInputProps & { hint?: string; detail?: string }): ReactElement {
  const { TimeInput } = useRuntime().platform;
  return (
    <Row label={inputProps.label} detail={detail}>
      {hint && (
        <AppText variant="subtitle" color="secondary" className="shrink text-right">
          {hint}
        </AppText>
      )}
      <TimeInput {...inputProps} />
    </Row>
  );
}
