import { useAtomValue } from 'jotai';
import { type ReactElement, useEffect, useReducer, useState } from 'react';
import { View } from 'react-native';

import { alertStatusAtom } from '@/atoms/alerts';
import { clockAtom } from '@/atoms/clock';
import { Chip } from '@/components/buttons/Chip';
import { Dialog } from '@/components/modals/Dialog';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { AppText } from '@/components/text/AppText';
import { ChipRow } from '@/components/views/ChipRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { IAlert, IAlertResponse } from '@/lib/types/Notifier';
import { buildWidgetFrames } from '@/utils/widgets/frames';

import type { IBrowserPlatform } from '../standIns/browserPlatform';
import { listPanelSections } from './panelSections';

interface IDevPanelProps {
  platform: IBrowserPlatform;
  onClose: () => void;
}

export default function DevPanel({ platform, onClose }: IDevPanelProps): ReactElement {
  const runtime = useRuntime();
  const { formatTime } = useLocalizer();
  const clock = useAtomValue(clockAtom);
  const alertStatus = useAtomValue(alertStatusAtom);
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  const [alerts, setAlerts] = useState<IAlert[]>([]);

  const { snapshot, liveTask } = platform.widgets;
  const frame = snapshot && buildWidgetFrames(snapshot, clock, 1)[0];

  useEffect(() => {
    const { notifier } = platform;
    void Promise.all([notifier.listDelivered(), notifier.pending()]).then((lists) =>
      setAlerts(lists.flat())
    );
  }, [alertStatus, platform]);

  function handlePressControl(runControl: () => void): void {
    runControl();
    renderAgain();
  }

  function handleRespond(response: IAlertResponse): void {
    onClose();
    platform.notifier.emitResponse(response);
  }

  return (
    <Dialog
      title="Dev panel"
      detail={`${clock.todayKey} ${formatTime(clock.minuteOfDay)}, ${clock.zone}`}
      cancelLabel="Hide panel"
      onClose={onClose}
    >
      {Object.entries(listPanelSections(runtime, platform)).map(([title, controls]) => (
        <View key={title} role="group" aria-label={title}>
          <AppText variant="overline" color="secondary">
            {title}
          </AppText>
          <ChipRow>
            {controls.map(({ label, isActive, onPress }) => (
              <Chip
                key={label}
                label={label}
                color={isActive ? 'accent' : undefined}
                onPress={() => handlePressControl(onPress)}
              />
            ))}
          </ChipRow>
        </View>
      ))}
      <RowGroup
        heading="Widgets"
        caption={snapshot?.days
          .map(({ dayKey, items }) => `${dayKey}: ${items.length} items`)
          .join('\n')}
      >
        <Row label="Dial" value={`${frame?.focus.title} ${frame?.focus.detail}`} />
        <Row label="Lock screen" value={`${frame?.next.title} ${frame?.next.detail}`} />
        <Row
          label="Live activity"
          value={liveTask ? `${liveTask.title} ${liveTask.timesLabel}` : 'none'}
        />
      </RowGroup>
      <RowGroup heading="Delivered and pending alerts">
        {alerts.map(({ id, title, body, payload }) => (
          <View key={id} className="px-4 pt-2">
            <AppText variant="caption">{`${payload.wallTime} ${title}\n${body}`}</AppText>
            <ChipRow>
              <Chip label="tap" onPress={() => handleRespond({ action: 'open', payload })} />
              {payload.actions?.map((action) => (
                <Chip
                  key={action}
                  label={action}
                  onPress={() => handleRespond({ action, payload })}
                />
              ))}
            </ChipRow>
          </View>
        ))}
      </RowGroup>
    </Dialog>
  );
}
