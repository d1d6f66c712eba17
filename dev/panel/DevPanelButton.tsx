import { lazy, type ReactElement, Suspense, useState } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';

import type { IBrowserPlatform } from '../standIns/browserPlatform';

const DevPanel = lazy(() => import('./DevPanel'));

/** A slim tab in the page's bottom left margin, where it covers none of the app's controls. */
export function DevPanelButton({ platform }: { platform: IBrowserPlatform }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View role="complementary" aria-label="Development" className="absolute bottom-1.5 left-0">
      <Touchable
        aria-label="Dev panel"
        className="h-11 w-4 justify-center"
        onPress={() => setIsOpen(true)}
      >
        <View className="h-7 w-1 rounded-r-full bg-separator" />
      </Touchable>
      <Suspense>
        {isOpen && <DevPanel platform={platform} onClose={() => setIsOpen(false)} />}
      </Suspense>
    </View>
  );
}
