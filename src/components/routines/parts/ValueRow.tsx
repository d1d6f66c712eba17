import type { ComponentProps, ReactElement } from 'react';

import { Row } from '@/components/rows/Row';
import { AppText } from '@/components/text/AppText';
import type { TColorToken } from '@/lib/constants/palettes';

interface IValueRowProps extends ComponentProps<typeof Row> {
  valueColor?: TColorToken;
}

/** A row whose value is emphasized, because a tap changes it. */
export function ValueRow({
  value,
  valueColor = 'accent',
  ...rowProps
}: IValueRowProps): ReactElement {
  return (
    <Row {...rowProps}>
      <AppText variant="label" color={valueColor} className="max-w-[65%] py-3 text-right">
        {value}
      </AppText>
    </Row>
  );
}
