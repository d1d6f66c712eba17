import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { AppText } from '@/components/text/AppText';
import { CREDITS_BY_LICENSE } from '@/lib/constants/credits';

export function LicenseList(): ReactElement {
  return (
    <View className="gap-4">
      {Object.entries(CREDITS_BY_LICENSE).map(([licenseId, names]) => (
        <RowGroup key={licenseId}>
          <Row
            role="link"
            label={licenseId}
            labelColor="accent"
            icon="chevronRight"
            onPress={() => Linking.openURL(`https://spdx.org/licenses/${licenseId}.html`)}
          />
          <AppText variant="paragraph" color="secondary" className="px-4 py-3">
            {names.join('\n')}
          </AppText>
        </RowGroup>
      ))}
    </View>
  );
}
