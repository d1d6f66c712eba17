import { useAtom } from 'jotai';
import { type ReactElement, useRef } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { sharedDayKeyAtom } from '@/atoms/share';
import { useRuntime } from '@/hooks/useRuntime';
import { showNotice } from '@/services/notices';
import { SHARE_IMAGE } from '@/utils/share/shareLayout';

import { SharePicture } from './parts/SharePicture';

/** Lays out the requested day's picture off screen, captures it and opens the share sheet. */
export function ShareCapture(): ReactElement | null {
  const runtime = useRuntime();
  const [dayKey, setDayKey] = useAtom(sharedDayKeyAtom);
  const pictureRef = useRef<View>(null);
  const pointsPerPixel = 1 / PixelRatio.get();

  async function handleLayout(): Promise<void> {
    // view-shot takes its size in points on iOS and in pixels elsewhere.
    const unit = Platform.OS === 'ios' ? pointsPerPixel : 1;
    try {
      await new Promise(requestAnimationFrame);
      const base64 = await captureRef(pictureRef, {
        format: 'png',
        result: 'base64',
        width: SHARE_IMAGE.width * unit,
        height: SHARE_IMAGE.height * unit
      });
      await runtime.platform.files.sharePng(`halora-${dayKey}.png`, base64);
    } catch {
      showNotice(runtime, 'share.failed');
    }
    setDayKey(null);
  }

  if (!dayKey) return null;
  return (
    <View aria-hidden className="pointer-events-none absolute right-full top-0">
      <View ref={pictureRef} collapsable={false} onLayout={handleLayout}>
        <SharePicture dayKey={dayKey} pointsPerPixel={pointsPerPixel} />
      </View>
    </View>
  );
}
