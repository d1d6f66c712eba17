import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

interface IOverflowScrollViewProps {
  children: ReactNode;
  onHeightChange: (height: number) => void;
}

/** Fills the remaining height. It scrolls only while its content overflows, so swipes pass through. */
export function OverflowScrollView({
  children,
  onHeightChange
}: IOverflowScrollViewProps): ReactElement {
  const heightsRef = useRef({ frame: Infinity, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  function handleResize(part: 'frame' | 'content', height: number): void {
    const heights = heightsRef.current;
    heights[part] = Math.round(height);
    setIsOverflowing(heights.content > heights.frame);
    if (part === 'frame') onHeightChange(height);
  }

  return (
    <ScrollView
      className="flex-1"
      scrollEnabled={isOverflowing}
      onLayout={({ nativeEvent }) => handleResize('frame', nativeEvent.layout.height)}
      onContentSizeChange={(_, height) => handleResize('content', height)}
    >
      {children}
    </ScrollView>
  );
}
