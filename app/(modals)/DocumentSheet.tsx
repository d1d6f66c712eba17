import type { ReactElement } from 'react';

import { SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import { LicenseList } from '@/components/settings/LicenseList';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ERoute } from '@/lib/enums/ERoute';
import type { IScreenProps } from '@/lib/types/routes';

export function DocumentSheet({ route }: IScreenProps<ERoute.DOCUMENT>): ReactElement {
  const { document } = route.params;
  const { getText } = useLocalizer();
  return (
    <SheetFrame title={getText(`about.${document}`)}>
      <AppText variant="paragraph" className="px-2 pb-4">
        {getText(`documents.${document}`)}
      </AppText>
      {document === 'licenses' && <LicenseList />}
    </SheetFrame>
  );
}
