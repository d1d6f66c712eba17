import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';

interface IRowGroupProps {
  heading?: string;
  caption?: string;
  children: ReactNode;
}

/** Rows in a rounded card, with a separator between each two. */
export function RowGroup({ heading, caption, children }: IRowGroupProps): ReactElement {
  return (
    <View className="gap-2">
      {heading && (
        <AppText
          role="heading"
          aria-level={2}
          variant="overline"
          color="secondary"
          className="px-4 pt-2"
        >
          {heading}
        </AppText>
      )}
      <View className="overflow-hidden rounded-xl bg-field">
        {Children.toArray(children).map((row, rowIndex) => (
          <Fragment key={(row as ReactElement).key}>
            {rowIndex > 0 && <View className="mx-4 h-px bg-hairline opacity-50" />}
            {row}
          </Fragment>
        ))}
      </View>
      {caption && (
        <AppText variant="caption" color="secondary" className="px-4">
          {caption}
        </AppText>
      )}
    </View>
  );
}
