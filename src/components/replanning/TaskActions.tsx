import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clockAtom } from '@/atoms/clock';
import { PillButton } from '@/components/buttons/PillButton';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { AppText } from '@/components/text/AppText';
import { Section } from '@/components/views/Section';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TTextKey } from '@/i18n/translator';
import type { TTask } from '@/lib/types/occurrences';
import { canReplan, type TReplanAction } from '@/utils/replanning/replanDay';

const DELAYS_MIN = [5, 15, 30];

interface ITaskActionsProps {
  task: TTask;
  onDone: () => void;
  onReplan: (action: TReplanAction) => void;
  onMoveToTomorrow: () => void;
  onEdit: () => void;
}

function getHintKey(task: TTask, nowMin: number): TTextKey {
  if (task.startMin <= nowMin) return 'replan.stretchHint';
  return task.fixed ? 'replan.fixedHint' : 'replan.slideHint';
}

export function TaskActions({
  task,
  onDone,
  onReplan,
  onMoveToTomorrow,
  onEdit
}: ITaskActionsProps): ReactElement {
  const { getText, formatTimes } = useLocalizer();
  const { minuteOfDay } = useAtomValue(clockAtom);

  const replanOptions: { label: string; action: TReplanAction }[] = [
    ...DELAYS_MIN.map((delayMin) => ({
      label: `+${delayMin}`,
      action: { type: 'delay' as const, delayMin }
    })),
    { label: getText('replan.startNow'), action: { type: 'startNow' } }
  ];

  return (
    <View className="gap-4">
      <AppText variant="heading" color={task.color} className="text-center">
        {formatTimes(task)}
      </AppText>
      <PillButton tone="primary" label={getText('item.done')} onPress={onDone} />
      <Section
        heading={getText('replan.runningLate')}
        caption={getText(getHintKey(task, minuteOfDay))}
      >
        <View className="flex-row flex-wrap gap-2">
          {replanOptions.map(({ label, action }) => (
            <PillButton
              key={label}
              className="grow"
              label={label}
              isDisabled={!canReplan(task, action, minuteOfDay)}
              onPress={() => onReplan(action)}
            />
          ))}
        </View>
      </Section>
      <RowGroup>
        <Row
          label={getText('replan.moveToTomorrow')}
          labelColor="accent"
          onPress={onMoveToTomorrow}
        />
        <Row label={getText('replan.edit')} icon="chevronRight" onPress={onEdit} />
      </RowGroup>
    </View>
  );
}
