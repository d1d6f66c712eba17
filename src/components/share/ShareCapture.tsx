import { useAtom } from 'jotai';
import { type ReactElement, useRef } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { sharedDayKeyAtom } from '@/atoms/share';
import { useRuntime } from '@/hooks/useRuntime';
import { createErrorHandler } from '@/services/errorReports';
import { applyTimeout } from '@/utils/async';
import { SHARE_IMAGE } from '@/utils/share/shareLayout';

import { SharePicture } from './parts/SharePicture';

const CAPTURE_TIMEOUT_MS = 20_000;

/** Lays out the requested day's picture off screen, captures it and opens the share sheet. */
export function ShareCapture(): ReactElement | null {
  const runtime = useRuntime();
  const [dayKey, setDayKey] = useAtom(sharedDayKeyAtom);
  const pictureRef = useRef<View>(null);
  const pointsPerPixel = 1 / PixelRatio.get();

  async function capturePicture(): Promise<string> {
    // view-shot takes its size in points on iOS and in pixels elsewhere.
    const unit = Platform.OS === 'ios' ? pointsPerPixel : 1;
    await new Promise(requestAnimationFrame);
    return captureRef(pictureRef, {
      format: 'png',
      result: 'base64',
      width: SHARE_IMAGE.width * unit,
      height: SHARE_IMAGE.height * unit
    });
  }

  // The request ends with the capture, because the share sheet's promise may never settle.
  function handleLayout(): void {
    void applyTimeout(capturePicture(), CAPTURE_TIMEOUT_MS)
      .finally(() => setDayKey(null))
      .then((base64) => runtime.platform.files.sharePng(`halora-${dayKey}.png`, base64))
      .catch(createErrorHandler(runtime, 'sharePicture', 'share.failed'));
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
