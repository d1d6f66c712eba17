import { Children, Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { type ISectionProps, Section } from '@/components/views/Section';

/** Rows in a rounded card, with a separator between each two. */
export function RowGroup({ heading, caption, children }: ISectionProps): ReactElement {
  return (
    <Section heading={heading} caption={caption}>
      <View className="overflow-hidden rounded-xl bg-field">
        {Children.toArray(children).map((row, rowIndex) => (
          <Fragment key={(row as ReactElement).key}>
            {rowIndex > 0 && <View className="mx-4 h-px bg-separator opacity-50" />}
            {row}
          </Fragment>
        ))}
      </View>
    </Section>
  );
}
