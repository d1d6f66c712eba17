import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useScreens } from '@/hooks/useScreens';
import { APP_NAME } from '@/lib/constants/brand';
import { ERoute } from '@/lib/enums/ERoute';
import { exportErrorLog } from '@/services/errorReports';

export function AboutGroup(): ReactElement {
  const runtime = useRuntime();
  const { getText } = useLocalizer();
  const { openScreen } = useScreens();
  return (
    <RowGroup heading={getText('about.heading')} caption={getText('about.logHint')}>
      <Row
        label={getText('about.version')}
        value={`${APP_NAME} ${Constants.expoConfig?.version}`}
      />
      {(['privacy', 'terms', 'licenses'] as const).map((document) => (
        <Row
          key={document}
          label={getText(`about.${document}`)}
          icon="chevronRight"
          onPress={() => openScreen(ERoute.DOCUMENT, { document })}
        />
      ))}
      <Row
        label={getText('about.exportLog')}
        labelColor="accent"
        onPress={() => void exportErrorLog(runtime)}
      />
    </RowGroup>
  );
}
